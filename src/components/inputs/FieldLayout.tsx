import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Row, useWrappingStyle } from '../layout/Flex';
import { Typography } from '../typography/Typography';
import { FieldMessage } from './FieldMessage';

/** At the default text size. If the counter leaves the message less, it wraps below the message. */
const MIN_MESSAGE_WIDTH = 120;

export interface FieldProps {
  label: string;
  optional?: boolean;
  /** Replaces `hint`, and is announced. */
  error?: string;
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

interface FieldLayoutProps extends FieldProps, PropsWithChildren {
  counter?: ReactNode;
  ref?: Ref<View>;
}

/** The label above a control, and the error or hint below it. */
export function FieldLayout({
  label,
  optional,
  error,
  hint,
  containerStyle,
  counter,
  ref,
  children,
}: FieldLayoutProps) {
  const { t } = useTranslation();
  const messageStyle = useWrappingStyle(MIN_MESSAGE_WIDTH);
  const message = error ?? hint;

  return (
    <View ref={ref} collapsable={false} style={[styles.field, containerStyle]}>
      <Typography variant="label" style={styles.label}>
        {label}
        {optional && (
          <Typography variant="label" color="secondary">
            {` ${t('field.optional')}`}
          </Typography>
        )}
      </Typography>
      {children}
      {Boolean(message || counter) && (
        <Row wrap gap="md" rowGap={0} align="stretch" justify="flex-end">
          <View style={messageStyle}>
            <FieldMessage
              message={message}
              tone={error ? 'danger' : 'neutral'}
            />
          </View>
          {counter}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { paddingHorizontal: 2 },
});
