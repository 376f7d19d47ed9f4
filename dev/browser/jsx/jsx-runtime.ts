// The preview's JSX runtime. It applies the limits on font scaling, which react-native-web ignores.
import { Text, type TextProps } from 'react-native';
import { jsx as reactJsx, jsxs as reactJsxs } from 'react/jsx-runtime';

function applyFontScaleLimit(props: TextProps) {
  const limit =
    props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  if (!limit) {
    return props;
  }
  const textSizeAdjust = `min(var(--font-scale), ${limit * 100}%)`;
  return { ...props, style: [props.style, { textSizeAdjust }] };
}

function wrapElementFactory(createElement: typeof reactJsx): typeof reactJsx {
  return (type, props, key) =>
    createElement(
      type,
      type === Text ? applyFontScaleLimit(props as TextProps) : props,
      key,
    );
}

export { Fragment } from 'react/jsx-runtime';
export const jsx = wrapElementFactory(reactJsx);
export const jsxs = wrapElementFactory(reactJsxs);
