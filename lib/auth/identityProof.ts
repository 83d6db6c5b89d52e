import type { IdentityProof } from '@hourkin/domain/api/account';
import type { User } from '@hourkin/domain/api/auth';

export type ProofMethod = keyof IdentityProof;

/** The form values with which a user proves who they are before a sensitive change. */
export interface ProofValues {
  method: ProofMethod;
  password: string;
  code: string;
}

export const getDefaultProofValues = (user: User): ProofValues => ({
  method: user.has_password ? 'password' : 'code',
  password: '',
  code: '',
});

export const buildIdentityProof = ({ method, password, code }: ProofValues): IdentityProof =>
  method === 'password' ? { password } : { code };
