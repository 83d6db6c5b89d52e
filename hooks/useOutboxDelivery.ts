export const useOutboxDelivery = (): void => undefined;
