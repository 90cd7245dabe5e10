import { useState, type ReactElement } from 'react';
import { useServices } from '../services';
import { CodeRequestForm } from './CodeRequestForm';
import { PasswordForm } from './PasswordForm';
import { ProofForm } from './ProofForm';
import { ProviderButtons } from './providers/ProviderButtons';
import { ProviderProofForm } from './providers/ProviderProofForm';
import type { SignInStep } from './step';

export function SignInForms({ email }: { email: string }): ReactElement {
  const { providerSignIn } = useServices();
  const [step, setStep] = useState<SignInStep>({ form: 'password', email });
  if (step.form === 'codeRequest') return <CodeRequestForm {...step} onStep={setStep} />;
  if (step.form === 'proof') return <ProofForm {...step} onStep={setStep} />;
  if (step.form === 'providerProof') return <ProviderProofForm {...step} onStep={setStep} />;
  return (
    <>
      {providerSignIn && <ProviderButtons service={providerSignIn} onStep={setStep} />}
      <PasswordForm email={step.email} onStep={setStep} />
    </>
  );
}
