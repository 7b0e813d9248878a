import { useEffect, useId, useRef, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, Platform, TextInput, View, type TextInputProps } from 'react-native';

import { colors, getTint } from '@/constants/colors';
import { countCharacters } from '@/domain/shared/text';
import { runAfterPress } from '@/lib/platform/runAfterPress';

import { FieldError } from './FieldError';
import { useScrollControls } from './screen/ScrollArea';
import { Caption, Text, useTextClass } from './Text';

/** The counter appears once this share of the limit is used. */
const COUNTER_THRESHOLD = 0.8;

/** iOS makes the highlight translucent by itself; Android does not. */
const SELECTION_COLOR = Platform.OS === 'android' ? getTint('thread', 0.35) : colors.thread;

export interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'maxLength' | 'onBlur' | 'onFocus'
> {
  label: string;
  hint?: string;
  error?: string;
  /** Shown in a counter. Text is never cut. */
  maxCharacters?: number;
  onFocus?: () => void;
  onBlur?: () => void;
  /** Controls placed beside the input. */
  leading?: ReactNode;
  trailing?: ReactNode;
  inputRef?: Ref<TextInput>;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-thread' : 'border-outline';
}

/** Uncontrolled, because a controlled value breaks Japanese input on iOS. Change `key` to reset it. */
export function TextField({
  label,
  hint,
  error,
  maxCharacters,
  onFocus,
  onBlur,
  onChangeText,
  leading,
  trailing,
  inputRef,
  ...inputProps
}: TextFieldProps): ReactNode {
  const errorId = useId();
  const containerRef = useRef<View>(null);
  const textClass = useTextClass(inputProps.multiline ? 'body' : 'input');
  const { revealView, keepVisible } = useScrollControls();
  const [isFocused, setIsFocused] = useState(false);
  const [initialText] = useState(inputProps.defaultValue ?? '');
  const [characterCount, setCharacterCount] = useState(() => countCharacters(initialText.trim()));

  useEffect(() => {
    if (!isFocused) return undefined;
    if (Keyboard.isVisible()) revealView(containerRef.current);
    return keepVisible(containerRef.current);
  }, [isFocused, revealView, keepVisible]);

  return (
    <View ref={containerRef} collapsable={false} className="gap-2">
      <Text variant="caption">{label}</Text>
      <View className="flex-row items-center gap-2">
        {leading}
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          placeholderTextColor={colors.muted}
          selectionColor={SELECTION_COLOR}
          selectionHandleColor={colors.thread}
          cursorColor={colors.thread}
          keyboardAppearance="dark"
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 rounded-field border bg-surface px-4 py-3 text-text ${textClass} ${getBorderClass(Boolean(error), isFocused)} ${inputProps.multiline ? 'max-h-textarea-max min-h-textarea' : 'min-h-control'}`}
          {...inputProps}
          defaultValue={initialText}
          onChangeText={(text) => {
            if (maxCharacters) setCharacterCount(countCharacters(text.trim()));
            onChangeText?.(text);
          }}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            // Leaving a field can show its error, which moves what is below it.
            if (onBlur) runAfterPress(onBlur);
          }}
        />
        {trailing}
      </View>
      <FieldError id={errorId} message={error} />
      {hint && !error ? <Caption>{hint}</Caption> : null}
      {maxCharacters !== undefined && characterCount >= maxCharacters * COUNTER_THRESHOLD && (
        <Caption color={characterCount > maxCharacters ? 'danger' : 'muted'} className="text-right">
          {characterCount} / {maxCharacters}
        </Caption>
      )}
    </View>
  );
}
