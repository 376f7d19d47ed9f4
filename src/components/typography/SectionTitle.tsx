import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../themes';
import type { ButtonAction } from '../buttons/Button';
import { LinkButton } from '../buttons/LinkButton';
import { Row } from '../layout/Flex';
import { Typography } from './Typography';

interface SectionTitleProps {
  title: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, action, style }: SectionTitleProps) {
  return (
    <Row gap="md" style={[!action && styles.withoutAction, style]}>
      <Typography variant="strong" role="heading" fill>
        {title}
      </Typography>
      {action && <LinkButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  withoutAction: { paddingTop: spacing.sm },
});
