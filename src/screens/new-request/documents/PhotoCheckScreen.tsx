import Camera from 'lucide-react-native/icons/camera';
import Maximize from 'lucide-react-native/icons/maximize';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import {
  Button,
  LinkButton,
  StackScreen,
  Typography,
} from '../../../components';
import { useServices } from '../../../hooks';
import type { NewRequestScreenProps } from '../../../navigation/types';
import { getLocalFile } from '../../../redux/draft/draft';
import { useAppSelector } from '../../../redux/hooks';
import { radii, useTheme } from '../../../themes';
import { FileErrorBanners, PickerErrorBanner } from './ErrorBanners';
import { useDocumentPicker } from './useDocumentPicker';

/** The photo is already in the draft and uploading, so leaving this screen keeps it. */
export function PhotoCheckScreen({
  navigation,
  route,
}: NewRequestScreenProps<'PhotoCheck'>) {
  const { t } = useTranslation('newRequest');
  const { colors } = useTheme();
  const { files } = useServices();
  const { pickerError, pickDocument } = useDocumentPicker();
  // One of these is in the draft: the latest, or an earlier photo if its retake was rejected.
  const [photoKeys, setPhotoKeys] = useState([route.params.documentKey]);
  const document = useAppSelector(({ draft }) =>
    draft.documents.find(({ key }) => photoKeys.includes(key)),
  );
  const photo = document && getLocalFile(document, files);
  const goBack = () => navigation.goBack();

  async function retakePhoto() {
    const documentKey = await pickDocument('camera', document);
    if (documentKey !== null) {
      setPhotoKeys(keys => [...keys, documentKey]);
    }
  }

  return (
    <StackScreen
      title={t('photoCheck.title')}
      footer={
        <>
          {photo && <Button label={t('photoCheck.use')} onPress={goBack} />}
          <Button
            variant="secondary"
            icon={Camera}
            label={t('photoCheck.retake')}
            onPress={retakePhoto}
          />
        </>
      }
    >
      {pickerError && <PickerErrorBanner error={pickerError} />}
      <FileErrorBanners />
      {photo && (
        <>
          <Typography variant="strong" align="center">
            {t('photoCheck.question')}
          </Typography>
          <Image
            accessible
            alt={photo.name}
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={[
              styles.photo,
              { backgroundColor: colors.input, borderColor: colors.border },
            ]}
          />
          <LinkButton
            icon={Maximize}
            label={t('photoCheck.enlarge')}
            onPress={() =>
              navigation.navigate('DocumentViewer', { source: photo })
            }
            style={styles.link}
          />
        </>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  photo: {
    flexGrow: 1,
    minHeight: 200,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  link: { alignSelf: 'center' },
});
