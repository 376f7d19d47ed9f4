import type {
  Address,
  AdminInstitution,
  AuditEvent,
  Document,
  MoveNotification,
  Notification,
  Operator,
  QueueItem,
  RequestDetail,
  Review,
  User,
} from '../src/types/api';

const timestamp = '2027-01-10T09:12:00Z';
const userId = '00000000-0000-4000-8000-000000000001';
const adminId = '00000000-0000-4000-8000-000000000002';

export const currentAddress: Address = {
  line1: '12 Mill Lane',
  line2: null,
  city: 'Leeds',
  region: '',
  postalCode: 'LS1 4AB',
  country: 'GB',
};

export const newAddress: Address = {
  line1: '48 Alder Grove',
  line2: 'Flat 2',
  city: 'Bristol',
  region: '',
  postalCode: 'BS6 5QT',
  country: 'GB',
};

/** Returns the requester who owns every request and document that is built here. */
export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: userId,
    email: 'maya.okafor@example.com',
    fullName: 'Maya Okafor',
    phone: '+447700900123',
    locale: 'en',
    role: 'user',
    createdAt: timestamp,
    ...overrides,
  };
}

export function buildAdmin(overrides: Partial<User> = {}): User {
  return buildUser({
    id: adminId,
    email: 'jordan.lee@example.com',
    fullName: 'Jordan Lee',
    role: 'admin',
    ...overrides,
  });
}

export function buildInstitution(
  overrides: Partial<AdminInstitution> = {},
): AdminInstitution {
  return {
    id: crypto.randomUUID(),
    name: 'Harbour Bank',
    category: 'bank',
    active: true,
    referenceLabel: null,
    email: 'records@harbourbank.example',
    createdBy: adminId,
    updatedAt: timestamp,
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<Document> = {}): Document {
  return {
    id: crypto.randomUUID(),
    requestId: crypto.randomUUID(),
    userId,
    fileName: 'water-bill.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    pageCount: 1,
    previewStatus: 'ready',
    uploadedAt: timestamp,
    ...overrides,
  };
}

/** `institutionIds` and `documentIds` follow `institutions` and `documents` unless overridden. */
export function buildRequest({
  id = crypto.randomUUID(),
  institutions = [buildInstitution()],
  documents = [buildDocument({ requestId: id })],
  ...overrides
}: Partial<RequestDetail> = {}): RequestDetail {
  return {
    id,
    userId,
    referenceCode: 'RA-7K2M-9QXD',
    status: 'pending',
    version: 1,
    requesterName: 'Maya Okafor',
    currentAddress,
    newAddress,
    effectiveDate: '2027-02-01',
    institutions,
    institutionIds: institutions.map(institution => institution.id),
    documents,
    documentIds: documents.map(document => document.id),
    customerReferences: {},
    userMessage: null,
    assignedAdminId: null,
    adminNote: null,
    rejectReason: null,
    submittedAt: timestamp,
    decidedAt: null,
    updatedAt: timestamp,
    notifications: [],
    auditEvents: [buildAuditEvent({ requestId: id })],
    earlierVersions: [],
    ...overrides,
  };
}

export function buildAuditEvent(
  overrides: Partial<AuditEvent> = {},
): AuditEvent {
  return {
    id: crypto.randomUUID(),
    requestId: crypto.randomUUID(),
    actorId: userId,
    action: 'submitted',
    version: 1,
    institutionId: null,
    note: null,
    at: timestamp,
    ...overrides,
  };
}

export function buildNotification(
  overrides: Partial<Notification> = {},
): Notification {
  return {
    id: crypto.randomUUID(),
    requestId: crypto.randomUUID(),
    institutionId: crypto.randomUUID(),
    channel: 'email',
    status: 'sent',
    attempts: 1,
    attachDocuments: false,
    nextAttemptAt: null,
    sentAt: timestamp,
    institutionResponse: null,
    institutionNote: null,
    respondedAt: null,
    updatedAt: timestamp,
    ...overrides,
  };
}

export function buildMoveNotification(
  overrides: Partial<MoveNotification> = {},
): MoveNotification {
  return {
    ...buildNotification(),
    institutionName: 'Harbour Bank',
    institutionCategory: 'bank',
    customerReference: '12345687',
    referenceLabel: 'Account number',
    progress: 'waiting',
    reissuesLeft: 2,
    ...overrides,
  };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    requesterEmail: 'maya.okafor@example.com',
    requesterPhone: '+447700900123',
    requesterLocale: 'en',
    requesterDeleted: false,
    assignedAdminName: null,
    expiresAt: null,
    attachmentState: 'available',
    warnings: [],
    actorNames: {},
    removedFileNames: {},
    ...overrides,
  };
}

export function buildQueueItem(overrides: Partial<QueueItem> = {}): QueueItem {
  return {
    id: crypto.randomUUID(),
    userId,
    referenceCode: 'RA-7K2M-9QXD',
    requesterName: 'Maya Okafor',
    requesterEmail: 'maya.okafor@example.com',
    requesterDeleted: false,
    status: 'pending',
    version: 1,
    institutionCount: 1,
    assignedAdminId: null,
    assignedAdminName: null,
    submittedAt: timestamp,
    decidedAt: null,
    ...overrides,
  };
}

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
) {
  return { items, nextCursor };
}

export function buildOperator(overrides: Partial<Operator> = {}): Operator {
  return {
    name: 'Alder Council',
    supportEmail: 'help@alder.example',
    privacyUrl: 'https://alder.example/privacy',
    documentRetentionDays: null,
    ...overrides,
  };
}
