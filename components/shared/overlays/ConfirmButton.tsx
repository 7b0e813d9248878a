import { useState, type ReactNode } from 'react';

import { useAction, type ActionOptions } from '../action/useAction';
import { Button, type ButtonProps } from '../Button';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';

interface ConfirmButtonProps
  extends
    Confirmation,
    ActionOptions,
    Pick<ButtonProps, 'label' | 'variant' | 'icon' | 'className'> {
  onConfirm: () => unknown;
}

/** A button that asks before it runs `onConfirm`. */
export function ConfirmButton({
  label,
  variant,
  icon,
  className,
  worksOffline,
  onConfirm,
  ...confirmation
}: ConfirmButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const action = useAction(
    async () => {
      await onConfirm();
      setIsOpen(false);
    },
    { worksOffline },
  );
  return (
    <>
      <Button
        label={label}
        variant={variant}
        icon={icon}
        className={className}
        isDisabled={!action.isAvailable}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmDialog {...confirmation} action={action} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
