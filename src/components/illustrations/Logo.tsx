import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../themes';
import { Row } from '../layout/Flex';
import { Typography } from '../typography/Typography';

const PIN_OUTLINE =
  'M12 1.5A8.5 8.5 0 0 0 3.5 10C3.5 15.3 8.7 20.3 11.1 22.3A1.4 1.4 0 0 0 12.9 22.3C15.3 20.3 20.5 15.3 20.5 10A8.5 8.5 0 0 0 12 1.5Z';
const HOUSE_CUTOUT =
  'M11.5 5.1A0.8 0.8 0 0 1 12.5 5.1L16.2 8.2A0.9 0.9 0 0 1 16.5 8.9V13.2A0.8 0.8 0 0 1 15.7 14H13.3V11.6A1.3 1.3 0 0 0 10.7 11.6V14H8.3A0.8 0.8 0 0 1 7.5 13.2V8.9A0.9 0.9 0 0 1 7.8 8.2Z';

export function Logo() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row gap={10}>
      <Svg width={34} height={34} viewBox="0 0 32 32">
        <Rect width={32} height={32} rx={7.5} fill={colors.accent} />
        <Path
          d={PIN_OUTLINE + HOUSE_CUTOUT}
          transform="translate(4 4)"
          fill={colors.onAccent}
          fillRule="evenodd"
        />
      </Svg>
      <Typography variant="heading" role={undefined}>
        {t('appName')}
      </Typography>
    </Row>
  );
}
