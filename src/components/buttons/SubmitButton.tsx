import type { ComponentProps } from 'react';
import { FieldMessage } from '../inputs/FieldMessage';
import { Button } from './Button';

interface SubmitButtonProps extends ComponentProps<typeof Button> {
  /** The result of `useServerCall`. */
  call: { isRunning: boolean; errorText?: string };
}

/** A button that shows the progress of `call`, and its error above. */
export function SubmitButton({ call, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <FieldMessage message={call.errorText} />
      <Button loading={call.isRunning} {...buttonProps} />
    </>
  );
}
