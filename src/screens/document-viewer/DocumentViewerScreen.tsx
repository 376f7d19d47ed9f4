import { Screen, StackHeader } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { FileView } from './FileView';
import { PinnedFacts } from './PinnedFacts';
import { UploadedDocumentView } from './UploadedDocumentView';

export function DocumentViewerScreen({
  navigation,
  route,
}: RootScreenProps<'DocumentViewer'>) {
  const { source, pinned } = route.params;
  const isLocal = 'uri' in source;

  return (
    <Screen
      scrollable={false}
      header={
        <StackHeader
          title={isLocal ? source.name : source.fileName}
          onClose={navigation.goBack}
        />
      }
    >
      {pinned && <PinnedFacts {...pinned} />}
      {isLocal ? (
        <FileView file={source} />
      ) : (
        <UploadedDocumentView document={source} />
      )}
    </Screen>
  );
}
