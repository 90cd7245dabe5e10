import type { Grant } from './providers/providerSignIn';

export type CodePurpose = 'signup' | 'reset';

export type SignInStep =
  | { form: 'password'; email: string }
  | { form: 'codeRequest'; email: string; purpose: CodePurpose }
  | { form: 'proof'; email: string; purpose: CodePurpose }
  | { form: 'providerProof'; email: string; grant: Grant };

export interface StepProps {
  email: string;
  onStep: (step: SignInStep) => void;
}
