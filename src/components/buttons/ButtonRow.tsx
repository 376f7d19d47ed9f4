import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, useWrappingStyle } from '../layout/Flex';

const MIN_BUTTON_WIDTH = 124;

/** Gives its buttons equal widths, and stacks them when large text leaves too little room. */
export function ButtonRow({ children }: { children: ReactElement[] }) {
  const buttonStyle = useWrappingStyle(MIN_BUTTON_WIDTH);

  return (
    <Row wrap gap="md" rowGap="sm" align="stretch">
      {children.map((button, index) => (
        <View key={index} style={buttonStyle}>
          {button}
        </View>
      ))}
    </Row>
  );
}
