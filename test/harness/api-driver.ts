import { expect } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import {
  createTestSession,
  requestJson,
  type TestAccount,
} from '../../dev/dev-api';
import type {
  AdminInstitution,
  Document,
  InstitutionCreation,
  InstitutionResponse,
  Rejection,
  RequestContent,
  RequestDetail,
  Session,
  Submission,
} from '../../src/types/api';
import { toCalendarDate } from '../../src/utils/calendar-date';
import { currentAddress, newAddress } from '../factories';
import type { ServerDriver, TestFile } from './server-driver';

export interface RequestOptions extends Partial<Omit<Submission, 'id'>> {
  /** The default is Harbour Bank. */
  institutions?: { id: string }[];
  /** The default is a PDF bill with the requester's name and new address. */
  files?: TestFile[];
}

function toEmailPart(name: string, separator: string) {
  const words = name.normalize('NFD').toLowerCase().split(' ');
  return words
    .map(word => word.replace(/\W/g, ''))
    .join(separator)
    .slice(0, 40);
}

/** Arranges data through the real API. */
export class ApiDriver {
  private defaultAdmin?: Promise<Session>;
  private defaultInstitution?: Promise<AdminInstitution>;

  constructor(private readonly server: ServerDriver) {}

  /** Calls any route, and throws unless the status is 2xx. */
  sendRequest<Result>(
    session: Session,
    method: string,
    path: string,
    body?: object,
  ) {
    return requestJson<Result>(
      method,
      this.server.url + path,
      body,
      session.token,
    );
  }

  /** The email address derives from `fullName`, so the same name gives the same user. */
  createUser({
    fullName = 'Maya Okafor',
    ...overrides
  }: Partial<TestAccount> = {}) {
    return createTestSession(this.server.url, {
      email: `${toEmailPart(fullName, '.') || 'new.user'}@example.com`,
      fullName,
      phone: fullName && '+447700900123',
      isAdmin: false,
      ...overrides,
    });
  }

  /** Without a name, returns Jordan Lee, the admin that the other methods act as. */
  createAdmin(account: Partial<TestAccount> = {}) {
    return this.createUser({
      fullName: 'Jordan Lee',
      isAdmin: true,
      ...account,
    });
  }

  async createInstitution({
    name = 'Harbour Bank',
    ...overrides
  }: Partial<InstitutionCreation> = {}) {
    const email = `records@${toEmailPart(name, '')}.example`;
    return this.sendAsAdmin<AdminInstitution>('/admin/institutions', {
      name,
      category: 'bank',
      email,
      ...overrides,
    });
  }

  async submitRequest(requester: Session, options: RequestOptions = {}) {
    const id = crypto.randomUUID();
    const content = await this.uploadContent(requester, id, options);
    return this.sendRequest<RequestDetail>(requester, 'POST', '/requests', {
      ...content,
      id,
    });
  }

  async resubmitRequest(
    requester: Session,
    request: RequestDetail,
    options: RequestOptions = {},
  ) {
    const content = await this.uploadContent(requester, request.id, {
      institutions: request.institutions,
      ...options,
    });
    const path = `/requests/${request.id}/resubmit`;
    return this.sendRequest<RequestDetail>(requester, 'POST', path, {
      ...content,
      expectedVersion: request.version,
    });
  }

  withdrawRequest(requester: Session, { id }: RequestDetail) {
    return this.sendRequest<RequestDetail>(
      requester,
      'POST',
      `/requests/${id}/withdraw`,
    );
  }

  async openRequest({ id }: RequestDetail, admin?: Session) {
    return this.sendRequest<RequestDetail>(
      admin ?? (await this.getDefaultAdmin()),
      'POST',
      `/admin/requests/${id}/open`,
    );
  }

  /** Opens and approves `request`. Its emails may still be queued: see `waitForDelivery`. */
  async approveRequest(
    request: RequestDetail,
    { attachDocuments = false } = {},
  ) {
    await this.openRequest(request);
    return this.sendAsAdmin<RequestDetail>(
      `/admin/requests/${request.id}/approve`,
      { expectedVersion: request.version, attachDocuments },
    );
  }

  /** Opens and rejects `request`. */
  async rejectRequest(
    request: RequestDetail,
    rejection: Partial<Rejection> = {},
  ) {
    await this.openRequest(request);
    return this.sendAsAdmin<RequestDetail>(
      `/admin/requests/${request.id}/reject`,
      {
        expectedVersion: request.version,
        note: 'The top of the bill is cut off, so we can’t see your name. Please add a photo of the whole page.',
        rejectReason: 'needs_more_info',
        ...rejection,
      },
    );
  }

  /** Reads the request as an admin, which changes nothing. */
  async getRequest({ id }: { id: string }) {
    return this.sendRequest<RequestDetail>(
      await this.getDefaultAdmin(),
      'GET',
      `/admin/requests/${id}`,
    );
  }

  /** Waits until each email of `request` is sent or has failed. */
  waitForDelivery(request: RequestDetail) {
    return this.waitForRequest(request, ({ notifications }) =>
      notifications.every(({ status }) => status !== 'queued'),
    );
  }

  waitForPreviews(request: RequestDetail) {
    return this.waitForRequest(request, ({ documents }) =>
      documents.every(({ previewStatus }) => previewStatus !== 'pending'),
    );
  }

  /** Responds to the latest notice that `institution` received, as its clerk would. */
  async respondToNotice(
    institution: AdminInstitution,
    institutionResponse: InstitutionResponse | 'suspected_fraud',
    institutionNote = '',
  ) {
    const url = await this.server.waitForNoticeUrl(institution.email);
    const response = await fetch(url, {
      method: 'POST',
      body: new URLSearchParams({ institutionResponse, institutionNote }),
    });
    expect(response.status, 'status of the notice page').toBe(200);
  }

  private async waitForRequest(
    request: RequestDetail,
    predicate: (request: RequestDetail) => boolean,
  ) {
    await expect
      .poll(async () => predicate(await this.getRequest(request)))
      .toBe(true);
    return this.getRequest(request);
  }

  private getDefaultAdmin() {
    return (this.defaultAdmin ??= this.createAdmin());
  }

  private async sendAsAdmin<Result>(path: string, body: object) {
    return this.sendRequest<Result>(
      await this.getDefaultAdmin(),
      'POST',
      path,
      body,
    );
  }

  private async uploadContent(
    requester: Session,
    requestId: string,
    { institutions, files, ...overrides }: RequestOptions,
  ): Promise<RequestContent> {
    const { line1, line2, city, postalCode } =
      overrides.newAddress ?? newAddress;
    files ??= [
      await this.server.createBill({
        customerName: requester.user.fullName,
        addressLines: [line1, line2 ?? '', `${city} ${postalCode}`].filter(
          Boolean,
        ),
      }),
    ];
    institutions ??= [
      await (this.defaultInstitution ??= this.createInstitution()),
    ];

    const documentIds = [];
    for (const { name, mimeType, buffer } of files) {
      const form = new FormData();
      form.append(
        'file',
        new File([new Uint8Array(buffer)], name, { type: mimeType }),
      );
      const path = `/requests/${requestId}/documents`;
      const { id } = await this.sendRequest<Document>(
        requester,
        'POST',
        path,
        form,
      );
      documentIds.push(id);
    }
    return {
      currentAddress,
      newAddress,
      effectiveDate: toCalendarDate(addDays(this.server.getTime(), 22)),
      institutionIds: institutions.map(({ id }) => id),
      documentIds,
      ...overrides,
    };
  }
}
