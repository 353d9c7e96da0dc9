import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { useAuthForm } from './useAuthForm';

interface Props {
  label: string;
  form: ReturnType<typeof useAuthForm>;
}

/** The form's main button, below the reason why its last request failed. */
export function SubmitButton({ label, form }: Props) {
  return (
    <>
      {form.errorMessage ? <Notice tone="danger" message={form.errorMessage} /> : null}
      <Button label={label} loading={form.isPending} onPress={form.submitForm} />
    </>
  );
}
