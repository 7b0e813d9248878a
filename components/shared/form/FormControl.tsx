import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '../FieldError';
import { useFormField, type FieldProps } from './useFormField';
import { useScrollControls } from '../screen/ScrollArea';

interface FormControlProps<Values, Value> extends FieldProps<Values, Value> {
  children: (value: Value, setValue: (value: Value) => void) => ReactNode;
}

/** Binds a control that is not a text field to a form, and scrolls to it on an error. */
export function FormControl<Values, Value>({
  children,
  ...fieldProps
}: FormControlProps<Values, Value>): ReactNode {
  const containerRef = useRef<View>(null);
  const { revealView } = useScrollControls();
  const { value, setValue, error } = useFormField<Values, Value>(fieldProps, () =>
    revealView(containerRef.current),
  );
  return (
    <View ref={containerRef} collapsable={false} className="gap-3">
      {children(value, setValue)}
      <FieldError message={error} />
    </View>
  );
}
