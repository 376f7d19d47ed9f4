import FileCheck from 'lucide-react-native/icons/file-check';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { RequestDetail } from '../../../types/api';
import { isIdenticalAddress } from '../../../utils/address';
import { joinIsolated } from '../../../utils/bidi';
import { isOpenStatus, listMemberNames } from '../../../utils/request';
import { useLinkedRequest } from './useLinkedRequest';

/** Says that a document was approved before. The latest approval is the one that it links to. */
function ApprovedProofBanner({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('admin');
  const { formatInlineDateTime } = useFormatters();
  const showLinkedRequest = useLinkedRequest();
  const { approvedProofs = [], correctedRequest } = request.review ?? {};
  const [latestProof] = [...approvedProofs].sort(
    (a, b) => Date.parse(b.approvedAt) - Date.parse(a.approvedAt),
  );
  if (!latestProof) {
    return null;
  }

  const approvedDocuments = request.documents.filter(({ id }) =>
    approvedProofs.some(({ documentId }) => documentId === id),
  );
  const isAddressCorrected =
    correctedRequest &&
    !isIdenticalAddress(correctedRequest.newAddress, request.newAddress);
  const sentences = [
    t('review.approvedProof.approval', {
      referenceCode: latestProof.referenceCode,
      time: formatInlineDateTime(latestProof.approvedAt),
    }),
    isAddressCorrected && t('review.approvedProof.addressCorrected'),
  ];

  return (
    <Banner
      icon={FileCheck}
      tone="info"
      title={
        approvedDocuments.length === request.documents.length
          ? t('review.approvedProof.title')
          : t('review.approvedProof.partialTitle', {
              count: approvedDocuments.length,
              names: joinIsolated(approvedDocuments.map(item => item.fileName)),
            })
      }
      message={sentences.filter(Boolean).join(' ')}
      onPress={() => showLinkedRequest(latestProof.requestId)}
    />
  );
}

/** What the server found when it compared the request with earlier ones. */
export function ReviewWarnings({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('admin');
  const showLinkedRequest = useLinkedRequest();
  const warnings = request.review?.warnings ?? [];
  const previousName = warnings.find(
    ({ code }) => code === 'name_changed',
  )?.previousName;
  const reusedFileNames = request.documents
    .filter(({ id }) => warnings.some(({ documentId }) => documentId === id))
    .map(({ fileName }) => fileName);

  function describeMatch(institutionId: string | undefined) {
    const institution = request.institutions.find(
      ({ id }) => id === institutionId,
    );
    // The server does not say which person of a household matched.
    const scope =
      listMemberNames(request).length > 0 ? 'similarHousehold' : 'similar';
    return institution
      ? t(`review.${scope}.reference`, { institution: institution.name })
      : t(`review.${scope}.identity`);
  }

  return (
    <>
      {warnings.map(
        ({ code, requestId, referenceCode, institutionId }) =>
          code === 'similar_request' &&
          requestId && (
            <Banner
              key={requestId}

              tone="warning"
              title={describeMatch(institutionId)}
              message={t('review.similar.link', { referenceCode })}
              onPress={() => showLinkedRequest(requestId)}
            />
          ),
      )}
      {reusedFileNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('review.documentReused', {
            names: joinIsolated(reusedFileNames),
          })}
        />
      )}
      {previousName ? (
        <Banner
          tone="warning"
          message={t('review.nameChanged', { name: previousName })}
        />
      ) : null}
      {isOpenStatus(request.status) && (
        <ApprovedProofBanner request={request} />
      )}
    </>
  );
}
