export const CreditCelebration = () => null;
