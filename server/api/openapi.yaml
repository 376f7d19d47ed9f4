openapi: 3.0.3
info:
  title: Readdress
  version: 1.0.0
  description: >-
    The API of the Readdress app. Every operation states its access rule in `x-access`: `public`; `user`, any
    signed-in user; `owner`, the owner of the request or document, which admins may also read once it is
    submitted; or `admin`. Every JSON response to a GET has an `ETag`. A call that repeats it in `If-None-Match`
    gets 304 without a body while the response is unchanged.
security:
  - sessionToken: []
paths:
  /sessions:
    post:
      operationId: createSession
      tags: [account]
      x-access: public
      summary: Exchange an authorization code for a session token
      description: >-
        The code comes from the hosted page `GET /sign-in?mode=&state=&code_challenge=&locale=&theme=`, which
        redirects to `/sign-in/complete?code=&state=`. It is single-use, lasts 60 s and is bound to the PKCE
        S256 challenge.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionExchange' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/ErrorBody' }
    get:
      operationId: listSessions
      tags: [account]
      x-access: user
      summary: List the caller's sessions, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceSessionPage' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /sessions/others:
    delete:
      operationId: endOtherSessions
      tags: [account]
      x-access: user
      summary: End the caller's other sessions
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/ErrorBody' }
  /sessions/{id}:
    delete:
      operationId: endSession
      tags: [account]
      x-access: owner
      summary: End one of the caller's sessions
      description: Succeeds for a session that has already ended.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/ErrorBody' }
  /sessions/current:
    delete:
      operationId: deleteSession
      tags: [account]
      x-access: user
      summary: Sign out
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/ErrorBody' }
  /me:
    get:
      operationId: getUser
      tags: [account]
      x-access: user
      summary: Read the caller
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ErrorBody' }
    patch:
      operationId: updateUser
      tags: [account]
      x-access: user
      summary: Change the caller's profile
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ErrorBody' }
    delete:
      operationId: deleteUser
      tags: [account]
      x-access: user
      summary: Delete the caller's account
      description: >-
        Refused with 409 `deletion_blocked_pending`, `deletion_blocked_in_review`,
        `deletion_blocked_emails_queued` or `last_admin`.
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/ErrorBody' }
  /me/email-change:
    post:
      operationId: requestEmailChange
      tags: [account]
      x-access: user
      summary: Email a verification code to a new address
      description: >-
        A registered address gets the same answer as any other. Refused with 403 for an admin, 429 at a sign-in
        limit, and 503 if the email could not be sent. The caller's own address is a `duplicate`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailChange' }
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/ErrorBody' }
  /me/email-change/confirm:
    post:
      operationId: confirmEmailChange
      tags: [account]
      x-access: user
      summary: Apply the new address and end the caller's other sessions
      description: >-
        Only the session that asked for the code can use it. A replay succeeds and changes nothing. Refused with
        `verification_code_expired`, `verification_code_locked`, `email_taken`, or `forbidden` for an admin.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailChangeConfirmation' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /users/{id}/deletion:
    get:
      operationId: getAccountDeletion
      tags: [account]
      x-access: public
      summary: Report whether an account is deleted
      description: >-
        Lets a device whose session has ended decide whether to erase the user's draft. An unknown id gets the
        same answer as an active account.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountDeletion' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /me/export:
    get:
      operationId: exportUserData
      tags: [account]
      x-access: user
      summary: Download a ZIP of the caller's profile, requests and documents
      responses:
        '200':
          description: Success.
          content:
            'application/zip':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ErrorBody' }
  /me/last-approved-request:
    get:
      operationId: getLastApprovedRequest
      tags: [requests]
      x-access: user
      summary: Read the caller's most recently approved request
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LastApprovedRequest' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /me/push-token:
    put:
      operationId: setPushToken
      tags: [events]
      x-access: user
      summary: Register the push token of the caller's session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRegistration' }
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/ErrorBody' }
  /events:
    get:
      operationId: streamEvents
      tags: [events]
      x-access: public
      summary: Open the WebSocket for pushes and live updates
      description: >-
        The client's first frame is an `EventAuthentication`, within 5 s. Every server frame is an `Event`,
        starting with `ready`. The socket closes with status 4401 when the token is refused or the session ends,
        and with 4429 when the account has 20 sockets open.
      security: []
      responses:
        '101':
          description: The connection is upgraded.
        default: { $ref: '#/components/responses/ErrorBody' }
  /address-formats:
    get:
      operationId: listAddressFormats
      tags: [addresses]
      x-access: user
      summary: List the address format of every country
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AddressFormatList' }
        '304': { description: The ETag in If-None-Match is current. }
        default: { $ref: '#/components/responses/ErrorBody' }
  /institutions:
    get:
      operationId: listInstitutions
      tags: [institutions]
      x-access: user
      summary: List active institutions by name
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/InstitutionLimit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstitutionPage' }
        '304': { description: The ETag in If-None-Match is current. }
        default: { $ref: '#/components/responses/ErrorBody' }
  /operator:
    get:
      operationId: getOperator
      tags: [account]
      x-access: public
      summary: Read who runs the service, and how long it keeps documents
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Operator' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /review-time:
    get:
      operationId: getReviewTime
      tags: [requests]
      x-access: user
      summary: Read how long a review usually takes
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewTime' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /requests:
    get:
      operationId: listRequests
      tags: [requests]
      x-access: user
      summary: List the caller's requests, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestPage' }
        default: { $ref: '#/components/responses/ErrorBody' }
    post:
      operationId: submitRequest
      tags: [requests]
      x-access: owner
      summary: Submit a request
      description: >-
        The client generates `id` and uploads the documents to it first. An identical replay succeeds and
        changes nothing. Refused with 409 `open_request_exists`, `already_submitted` or `profile_incomplete`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Submission' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestDetail' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /requests/{id}:
    get:
      operationId: getRequest
      tags: [requests]
      x-access: owner
      summary: Read a request as its requester sees it
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestDetail' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /requests/{id}/withdraw:
    post:
      operationId: withdrawRequest
      tags: [requests]
      x-access: owner
      summary: Withdraw a pending request
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestDetail' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /requests/{id}/cancel:
    post:
      operationId: cancelMove
      tags: [requests]
      x-access: owner
      summary: Cancel the whole move of an approved request
      description: Withdraws the move's open request. A move that is already cancelled is returned unchanged.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestDetail' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /requests/{id}/resubmit:
    post:
      operationId: resubmitRequest
      tags: [requests]
      x-access: owner
      summary: Submit the next version of a rejected request
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Resubmission' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestDetail' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /requests/{id}/copy:
    post:
      operationId: copyRequestDocuments
      tags: [documents]
      x-access: owner
      summary: Copy an approved request's documents into a new draft
      description: >-
        A replay returns the same copies. The list is empty if retention has erased the documents.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DraftTarget' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DocumentList' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /requests/{id}/documents:
    post:
      operationId: uploadDocument
      tags: [documents]
      x-access: owner
      summary: Upload a document to a draft or a rejected request
      description: >-
        The first upload to an unused `id` creates the draft. The same bytes return the existing document.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/FileUpload' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /requests/{id}/documents/{documentId}:
    delete:
      operationId: deleteDocument
      tags: [documents]
      x-access: owner
      summary: Delete a document that is not submitted
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: documentId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: Success.
        default: { $ref: '#/components/responses/ErrorBody' }
  /documents/{id}:
    get:
      operationId: getDocument
      tags: [documents]
      x-access: owner
      summary: Get a document, to follow its `previewStatus`
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Document' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /requests/{id}/proof-check:
    post:
      operationId: checkProof
      tags: [documents]
      x-access: owner
      summary: Compare the text of documents with an address and the caller's name
      description: >-
        A hint that changes nothing. While `status` is `pending`, call again after each `document_changed` event.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProofQuery' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProofCheck' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /documents/{id}/pages/{page}:
    get:
      operationId: getDocumentPage
      tags: [documents]
      x-access: owner
      summary: Download the JPEG that the regions of a proof check refer to
      description: >-
        The page is turned so that its text is upright. 404 for a page whose text has not been read.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: page, in: path, required: true, description: "From 1.", schema: { type: integer } }
      responses:
        '200':
          description: Success.
          content:
            'image/jpeg':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ErrorBody' }
  /documents/{id}/content:
    get:
      operationId: getDocumentContent
      tags: [documents]
      x-access: owner
      summary: Download the original file
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ErrorBody' }
  /documents/{id}/preview:
    get:
      operationId: getDocumentPreview
      tags: [documents]
      x-access: owner
      summary: Download an upright JPEG without metadata
      description: >-
        404 until `previewStatus` is `ready`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            'image/jpeg':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/requests:
    get:
      operationId: listQueue
      tags: [review]
      x-access: admin
      summary: List or search submitted requests
      description: >-
        With `status` alone, pending and in-review requests are listed oldest first, and the others by latest
        decision. `query` matches the name, email, reference code or id, in every status unless `status` is given,
        newest first.
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/RequestStatus' }
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueuePage' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/requests/counts:
    get:
      operationId: getQueueCounts
      tags: [review]
      x-access: admin
      summary: Count the requests in each queue tab
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueueCounts' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/requests/assigned:
    get:
      operationId: listAssignedRequests
      tags: [review]
      x-access: admin
      summary: List the requests that the caller has in review, oldest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueuePage' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/requests/changes:
    get:
      operationId: getQueueChanges
      tags: [review]
      x-access: admin
      summary: Read the queue rows of changed requests, with the counts
      description: Lets a client apply `request_changed` events to the pages that it has loaded. Unknown ids are left out.
      parameters:
        - name: ids
          in: query
          explode: false
          schema: { type: array, maxItems: 100, items: { type: string, format: uuid } }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QueueChanges' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/requests/claim-next:
    post:
      operationId: claimNextRequest
      tags: [review]
      x-access: admin
      summary: Open the oldest pending request that is not the caller's own
      description: >-
        A request that the caller released comes after all others. 404 `queue_empty` when there is none.
      parameters:
        - name: claimId
          in: query
          description: >-
            An idempotency key, generated by the client. While the caller has the request that it opened in review,
            repeating the call returns that request.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestDetail' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/requests/{id}:
    get:
      operationId: getRequestForReview
      tags: [review]
      x-access: admin
      summary: Read a request with its review data
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestDetail' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/requests/{id}/open:
    post:
      operationId: openRequest
      tags: [review]
      x-access: admin
      summary: Assign a pending request to the caller
      description: >-
        A request that is already in review is returned unchanged, with its assignee. Refused with 403
        `own_request`, or 409 `invalid_status` when it is decided or withdrawn.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestDetail' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/requests/{id}/release:
    post:
      operationId: releaseRequest
      tags: [review]
      x-access: admin
      summary: Return the caller's review to the pending queue
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Release' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestDetail' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/requests/{id}/approve:
    post:
      operationId: approveRequest
      tags: [review]
      x-access: admin
      summary: Approve a request and queue its emails
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Approval' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestDetail' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/requests/{id}/reject:
    post:
      operationId: rejectRequest
      tags: [review]
      x-access: admin
      summary: Reject a request with a note
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Rejection' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestDetail' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/requests/{id}/recall:
    post:
      operationId: recallMove
      tags: [review]
      x-access: admin
      summary: Cancel the whole move of another user's approved request
      description: As cancelMove. The requester gets a push and an email, without the note.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Recall' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestDetail' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /notifications/{id}/reissue:
    post:
      operationId: reissueNotification
      tags: [notifications]
      x-access: owner
      summary: Replace a notice with one that has another customer reference
      description: >-
        The result has a new id. Repeating the call returns it again, and sends nothing. 409 `notice_confirmed`,
        `reissue_limit_reached` or `notice_superseded`, and `invalid_status` if an admin revoked the notice.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Reissue' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MoveNotification' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /unlisted-notices/{id}/share:
    post:
      operationId: shareUnlistedNotice
      tags: [notifications]
      x-access: owner
      summary: Get the text and the link to hand to an unlisted institution
      description: >-
        Each call returns the same link, and makes it valid for 90 days. For a cancelled move that was shared before, the
        text is the cancellation. 409 `notice_superseded` for any other cancelled or replaced notice.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SharedNotice' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /unlisted-notices/{id}/sorted:
    put:
      operationId: markUnlistedNoticeSorted
      tags: [notifications]
      x-access: owner
      summary: Close an unlisted notice that the requester has dealt with
      description: >-
        409 `notice_superseded`. A correction reopens it.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnlistedNotice' }
        default: { $ref: '#/components/responses/ErrorBody' }
    delete:
      operationId: unmarkUnlistedNoticeSorted
      tags: [notifications]
      x-access: owner
      summary: Reopen an unlisted notice that was marked as sorted
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnlistedNotice' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /notifications/{id}/sorted:
    put:
      operationId: markNotificationSorted
      tags: [notifications]
      x-access: owner
      summary: Close a notice that the requester has dealt with by other means
      description: >-
        409 `notice_confirmed` or `notice_superseded`. A new response from the institution reopens it.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MoveNotification' }
        default: { $ref: '#/components/responses/ErrorBody' }
    delete:
      operationId: unmarkNotificationSorted
      tags: [notifications]
      x-access: owner
      summary: Reopen a notice that was marked as sorted
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MoveNotification' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/overview:
    get:
      operationId: getOverview
      tags: [review]
      x-access: admin
      summary: Read the figures of the last 7 or 30 days
      description: Each figure is defined in docs/overview.md.
      parameters:
        - $ref: '#/components/parameters/OverviewDays'
        - $ref: '#/components/parameters/OverviewTimeZone'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Overview' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/overview.csv:
    get:
      operationId: exportOverview
      tags: [review]
      x-access: admin
      summary: Download the overview as CSV, with the columns figure, item and value
      parameters:
        - $ref: '#/components/parameters/OverviewDays'
        - $ref: '#/components/parameters/OverviewTimeZone'
      responses:
        '200':
          description: Success.
          content:
            'text/csv':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/fraud-reports:
    get:
      operationId: listFraudReports
      tags: [notifications]
      x-access: admin
      summary: List the open fraud reports on other people's requests, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FraudReportPage' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/fraud-reports/{id}/dismiss:
    post:
      operationId: dismissFraudReport
      tags: [notifications]
      x-access: admin
      summary: Take a fraud report off the list
      description: >-
        A report that is not open is returned unchanged.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FraudReport' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/notifications/failed:
    get:
      operationId: listFailedNotifications
      tags: [notifications]
      x-access: admin
      summary: List the failed notices that need attention, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FailedNotificationPage' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/notifications/resend-failed:
    post:
      operationId: resendFailedNotifications
      tags: [notifications]
      x-access: admin
      summary: Resend the failed list, or one institution's part of it
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BulkResend' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkResendResult' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/notifications/{id}/resend:
    post:
      operationId: resendNotification
      tags: [notifications]
      x-access: admin
      summary: Send a notice again, to the institution's current address
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Resend' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Notification' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/notifications/{id}/revoke:
    post:
      operationId: revokeNotification
      tags: [notifications]
      x-access: admin
      summary: Close a notice's link and discard its response, and optionally resend it
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationRevocation' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Notification' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/notifications/{id}/dismiss:
    post:
      operationId: dismissNotification
      tags: [notifications]
      x-access: admin
      summary: Take a notice off the failed list
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Dismissal' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Notification' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/institutions:
    get:
      operationId: listAdminInstitutions
      tags: [institutions]
      x-access: admin
      summary: List or search all institutions by name
      parameters:
        - $ref: '#/components/parameters/Query'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/InstitutionLimit'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminInstitutionPage' }
        default: { $ref: '#/components/responses/ErrorBody' }
    post:
      operationId: createInstitution
      tags: [institutions]
      x-access: admin
      summary: Add an institution
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InstitutionCreation' }
      responses:
        '201':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminInstitution' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/institutions/import:
    post:
      operationId: importInstitutions
      tags: [institutions]
      x-access: admin
      summary: Add or update institutions from a CSV file or an .xlsx workbook, all rows or none
      parameters:
        - { name: dryRun, in: query, schema: { type: boolean } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/FileUpload' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/institutions/{id}:
    get:
      operationId: getInstitution
      tags: [institutions]
      x-access: admin
      summary: Read an institution
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminInstitution' }
        default: { $ref: '#/components/responses/ErrorBody' }
    patch:
      operationId: updateInstitution
      tags: [institutions]
      x-access: admin
      summary: Change, deactivate or reactivate an institution
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InstitutionUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminInstitution' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/institutions/{id}/misdirected-notices:
    get:
      operationId: countMisdirectedNotices
      tags: [notifications]
      x-access: admin
      summary: Count live notice links that went to an earlier email address, by address
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MisdirectedNotices' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /admin/institutions/{id}/misdirected-notices/revoke:
    post:
      operationId: revokeMisdirectedNotices
      tags: [notifications]
      x-access: admin
      summary: Revoke the links at one earlier address, and optionally resend the notices
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NoticeRevocation' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NoticeCount' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /notices/{token}:
    parameters:
      - { name: token, in: path, required: true, schema: { type: string }, description: "The notice code, which is the credential." }
    get:
      operationId: getInstitutionNotice
      tags: [institutions]
      x-access: public
      summary: Read a notice as its institution
      description: >-
        Send `Accept: application/json`, or the response is the notice's page. An unknown token or a closed link gets
        404 `not_found`, and an expired one 410 `notice_expired`.
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstitutionNotice' }
        default: { $ref: '#/components/responses/ErrorBody' }
    post:
      operationId: answerInstitutionNotice
      tags: [institutions]
      x-access: public
      summary: Answer a notice, or correct the answer
      description: >-
        Repeating the stored answer changes nothing. A replaced or cancelled notice gets 409 `notice_superseded`, one
        that the requester handed over 403 `forbidden`, and the eleventh different answer in a day 429 `rate_limited`
        with `Retry-After`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NoticeAnswer' }
      responses:
        '200':
          description: The notice with its answer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstitutionNotice' }
        default: { $ref: '#/components/responses/ErrorBody' }
  /worklists/{worklistToken}/notices.csv:
    get:
      operationId: downloadWorklist
      tags: [institutions]
      x-access: public
      summary: Download an institution's notices, one row per person
      description: The token comes from the email that "See all your notices" on a notice's page sends, and lasts 8 hours.
      security: []
      parameters:
        - { name: worklistToken, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: Success.
          content:
            text/csv:
              schema: { type: string }
        default:
          description: A page that explains the refusal. 404 is an unknown or closed link, and 410 an expired one.
          content:
            text/html:
              schema: { type: string }
  /healthz:
    get:
      operationId: checkLiveness
      tags: [operations]
      x-access: public
      summary: Report that the process is running
      security: []
      responses:
        '200':
          description: Success.
        default: { $ref: '#/components/responses/ErrorBody' }
  /readyz:
    get:
      operationId: checkReadiness
      tags: [operations]
      x-access: public
      summary: Report that the database and the document storage are usable
      security: []
      responses:
        '200':
          description: Success.
        default: { $ref: '#/components/responses/ErrorBody' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 20 } }
    InstitutionLimit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 5000, default: 100 } }
    OverviewDays: { name: days, in: query, description: "The number of calendar days, including today.", schema: { type: integer, enum: [7, 30], default: 30, x-go-type: int } }
    OverviewTimeZone: { name: timeZone, in: query, description: "The IANA time zone of the days.", x-go-type-skip-optional-pointer: true, schema: { type: string, default: UTC } }
    Query: { name: query, in: query, schema: { type: string, maxLength: 254 } }
  responses:
    ErrorBody:
      description: A refusal or a server error.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fieldErrors: { type: object, additionalProperties: { $ref: '#/components/schemas/FieldErrorCode' }, description: "Keyed by path, such as newAddress.line1, institutionIds.<id> or documentIds.<id>." }
        rowErrors: { type: array, items: { $ref: '#/components/schemas/RowError' }, description: "The first refused cells of an import, or the header cell that repeats a column." }
    ErrorCode:
      type: string
      enum: [unauthenticated, invalid_authorization_code, forbidden, own_request, not_found, queue_empty, method_not_allowed, malformed_request, body_too_large, validation_failed, profile_incomplete, open_request_exists, already_submitted, invalid_status, version_mismatch, not_assignee, requester_deleted, notice_superseded, notice_expired, notice_confirmed, reissue_limit_reached, move_cancelled, move_outdated, move_mismatch, correction_unchanged, deletion_blocked_pending, deletion_blocked_in_review, deletion_blocked_emails_queued, last_admin, email_taken, verification_code_expired, verification_code_locked, document_submitted, file_missing, file_empty, file_too_large, file_type_unsupported, file_damaged, file_password_protected, image_too_large, attachments_too_large, attachments_not_ready, attachments_failed, import_too_large, import_unreadable, import_columns_missing, import_rows_invalid, document_quota_exceeded, upload_quota_exceeded, submission_quota_exceeded, rate_limited, unavailable, internal]
    FieldErrorCode:
      type: string
      enum: [required, too_short, too_long, invalid_characters, invalid, same_address, too_early, too_late, too_many, duplicate, inactive, missing]
    RowError:
      type: object
      required: [row, column, code, value]
      properties:
        row: { type: integer, description: "The row number that a spreadsheet shows." }
        column: { type: string }
        code: { $ref: '#/components/schemas/FieldErrorCode' }
        value: { type: string }
        earlierRow: { type: integer, description: "The row that a duplicate name repeats." }
        cause: { $ref: '#/components/schemas/RowErrorCause' }
    RowErrorCause:
      description: How a spreadsheet program replaced the value of an invalid cell.
      type: string
      enum: [formula_error, question_marks]
    Role:
      type: string
      enum: [user, admin]
    Locale:
      type: string
      enum: [en, es]
    User:
      type: object
      required: [id, email, fullName, phone, locale, role, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        fullName: { type: string, description: "Empty until the profile is complete." }
        phone: { type: string }
        locale: { $ref: '#/components/schemas/Locale' }
        role: { $ref: '#/components/schemas/Role' }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      properties:
        fullName: { type: string }
        phone: { type: string }
        locale: { $ref: '#/components/schemas/Locale' }
    AccountDeletion:
      type: object
      required: [isDeleted]
      properties:
        isDeleted: { type: boolean }
    SessionExchange:
      type: object
      required: [authorizationCode, codeVerifier]
      properties:
        authorizationCode: { type: string }
        codeVerifier: { type: string }
        deviceType: { $ref: '#/components/schemas/DeviceType' }
    DeviceType:
      type: string
      enum: [iphone, ipad, android_phone, android_tablet, unknown]
    DeviceSession:
      type: object
      required: [id, deviceType, isCurrent, createdAt, lastUsedAt]
      properties:
        id: { type: string, format: uuid }
        deviceType: { $ref: '#/components/schemas/DeviceType' }
        isCurrent: { type: boolean }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time, nullable: true, description: "Up to 5 minutes behind. Null if no use is recorded." }
    DeviceSessionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeviceSession' } }
        nextCursor: { type: string, nullable: true }
    EmailChange:
      type: object
      required: [email]
      properties:
        email: { type: string }
    EmailChangeConfirmation:
      type: object
      required: [verificationCode]
      properties:
        verificationCode: { type: string }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    PushRegistration:
      type: object
      required: [token]
      properties:
        token: { type: string }
    EventAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string, description: "The session token." }
    EventType:
      description: "Admins get request_changed for every request, and requesters for their own. Only the owner gets document_changed, when the preview or the text of an unsubmitted document is no longer pending."
      type: string
      enum: [ready, push, request_changed, document_changed, institutions_changed, user_changed]
    PushKind:
      type: string
      enum: [submitted, resubmitted, approved, rejected, recalled, institution_responded, fraud_reported]
    Event:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/EventType' }
        requestId: { type: string, format: uuid }
        kind: { allOf: [{ $ref: '#/components/schemas/PushKind' }], description: "Set when type is push." }
        userId: { type: string, format: uuid, description: "The request's owner. Set when type is request_changed." }
        isDetailOnly: { type: boolean, description: "True for a request_changed that shows in no list and in no count, such as a sent email." }
    Address:
      x-go-type: address.Address
      x-go-type-import: { path: readdress.app/server/internal/address }
      type: object
      required: [line1, city, region, postalCode, country]
      properties:
        line1: { type: string }
        line2: { type: string, nullable: true }
        city: { type: string }
        region: { type: string }
        postalCode: { type: string, description: "N/A in a country without postal codes." }
        country: { type: string, description: "ISO 3166-1 alpha-2, or XK." }
    AddressRegion:
      type: object
      required: [name]
      properties:
        code: { type: string, description: "The postal abbreviation, only in countries whose mail uses one." }
        name: { type: string }
        latinName: { type: string, description: "Only where name is in another script." }
    CityLabel:
      type: string
      enum: [city, district, post_town, suburb]
    RegionLabel:
      type: string
      enum: [area, county, department, district, do_si, emirate, island, oblast, parish, prefecture, province, region, state]
    PostalCodeLabel:
      type: string
      enum: [eircode, pin, postal, postcode, zip]
    AddressFormat:
      x-go-type: address.Format
      x-go-type-import: { path: readdress.app/server/internal/address }
      type: object
      required: [country, names, layout, cityLabel, regionLabel, postalCodeLabel, hasPostalCode, regions]
      properties:
        country: { type: string }
        names: { type: object, additionalProperties: { type: string }, description: "The country's name by Locale." }
        layout: { type: string, description: "Postal order: %A street lines, %C city, %S region, %Z postal code, %n line break." }
        latinLayout: { type: string, description: "The order for an address written in Latin script, where it differs." }
        cityLabel: { $ref: '#/components/schemas/CityLabel' }
        regionLabel: { $ref: '#/components/schemas/RegionLabel' }
        postalCodeLabel: { $ref: '#/components/schemas/PostalCodeLabel' }
        hasPostalCode: { type: boolean }
        isPostalCodeOptional: { type: boolean, description: "True if the country has postal codes, but mail does not need one." }
        isRegionExpected: { type: boolean, description: "True if mail needs the region. An address without one is still accepted." }
        postalCodePattern: { type: string, description: "An anchored regular expression for an upper-case ASCII postal code." }
        postalCodeExample: { type: string }
        regions: { type: array, items: { $ref: '#/components/schemas/AddressRegion' } }
    AddressFormatList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AddressFormat' } }
        nextCursor: { type: string, nullable: true }
    InstitutionCategory:
      type: string
      enum: [bank, insurer, employer, government, utility, school, other]
    Institution:
      type: object
      required: [id, name, category, active, referenceLabel]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/InstitutionCategory' }
        active: { type: boolean }
        referenceLabel: { type: string, nullable: true, description: "The institution's name for its customer reference." }
        resolvedReferenceLabel: { type: string, description: "referenceLabel, or else the usual label of the category, in English." }
        keywords: { type: array, x-go-type-skip-optional-pointer: true, items: { type: string }, description: "Other words that a search finds it by. Absent if it has none." }
    AdminInstitution:
      allOf:
        - { $ref: '#/components/schemas/Institution' }
        - type: object
          required: [email, createdBy, updatedAt]
          properties:
            email: { type: string }
            createdBy: { type: string, format: uuid, description: "All zeros if the operator's import created it." }
            misdirectedNoticeCount: { type: integer, description: "Live notice links at an earlier address. Only in the list." }
            updatedAt: { type: string, format: date-time }
    InstitutionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Institution' } }
        nextCursor: { type: string, nullable: true }
    AdminInstitutionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminInstitution' } }
        nextCursor: { type: string, nullable: true }
    InstitutionCreation:
      type: object
      required: [name, category, email]
      properties:
        name: { type: string }
        category: { $ref: '#/components/schemas/InstitutionCategory' }
        email: { type: string }
        active: { type: boolean }
        referenceLabel: { type: string, description: "At most 40 code points." }
        keywords: { type: array, items: { type: string }, description: "At most 10, of 40 code points each. Blank and repeated ones are dropped." }
    InstitutionUpdate:
      type: object
      properties:
        name: { type: string }
        category: { $ref: '#/components/schemas/InstitutionCategory' }
        email: { type: string }
        active: { type: boolean }
        referenceLabel: { type: string, description: "An empty label removes it." }
        keywords: { type: array, items: { type: string }, description: "Replaces the keywords." }
    ImportAction:
      type: string
      enum: [create, update]
    ImportRow:
      type: object
      required: [row, name, category, email]
      properties:
        row: { type: integer }
        name: { type: string }
        category: { $ref: '#/components/schemas/InstitutionCategory' }
        email: { type: string }
    ImportChange:
      allOf:
        - { $ref: '#/components/schemas/ImportRow' }
        - type: object
          required: [action]
          properties:
            action: { $ref: '#/components/schemas/ImportAction' }
            previousName: { type: string, description: "Set when the spelling changes." }
            previousEmail: { type: string, description: "Set when the email address changes." }
            institutionId: { type: string, format: uuid, description: "Set for an update." }
            similarName: { type: string, description: "For a new institution, another one whose name differs only in marks." }
    ImportResult:
      type: object
      required: [createdCount, updatedCount, unchangedCount, changes, deactivatedRows, ignoredColumns, ignoredSheets]
      properties:
        createdCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }
        changes: { type: array, items: { $ref: '#/components/schemas/ImportChange' } }
        deactivatedRows: { type: array, items: { $ref: '#/components/schemas/ImportRow' }, description: "The rows, changed or not, whose institution is deactivated and stays so." }
        ignoredColumns: { type: array, items: { type: string }, description: "Each label, or the letter of a column without one. At most 100." }
        ignoredSheets: { type: array, items: { type: string }, description: "A workbook's other visible sheets." }
    NoticeCount:
      type: object
      required: [noticeCount]
      properties:
        noticeCount: { type: integer }
    MisdirectedRecipient:
      type: object
      required: [recipientEmail, noticeCount, responseCount]
      properties:
        recipientEmail: { type: string }
        noticeCount: { type: integer }
        responseCount: { type: integer }
    MisdirectedNotices:
      type: object
      required: [noticeCount, recipients]
      properties:
        noticeCount: { type: integer }
        recipients: { type: array, items: { $ref: '#/components/schemas/MisdirectedRecipient' }, description: "By address." }
    NoticeRevocation:
      type: object
      required: [resend]
      properties:
        resend: { type: boolean }
        recipientEmail: { type: string, description: "The earlier address whose links to revoke. Required if there are several." }
    FileUpload:
      type: object
      required: [file]
      properties:
        fileName: { type: string, description: "Precedes the file part and replaces its name." }
        file: { type: string, format: binary }
    PreviewStatus:
      type: string
      enum: [pending, ready, failed]
    Document:
      type: object
      required: [id, requestId, userId, fileName, mimeType, sizeBytes, pageCount, previewStatus, uploadedAt]
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        fileName: { type: string }
        mimeType: { type: string }
        sizeBytes: { type: integer }
        pageCount: { type: integer }
        previewStatus: { $ref: '#/components/schemas/PreviewStatus' }
        uploadedAt: { type: string, format: date-time }
    DocumentList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Document' } }
        nextCursor: { type: string, nullable: true }
    ProofQuery:
      type: object
      required: [newAddress, documentIds]
      properties:
        newAddress: { $ref: '#/components/schemas/Address' }
        documentIds: { type: array, items: { type: string, format: uuid }, description: "At most 30. An id that is not one of the caller's documents is ignored." }
        currentAddress: { $ref: '#/components/schemas/Address' }
        householdNames: { type: array, items: { type: string }, description: "At most 7 names that count like the caller's." }
    ProofStatus:
      type: string
      enum: [pending, ready]
    ProofMatch:
      description: "unchecked means that no text could be read."
      type: string
      enum: [found, differs, not_found, unchecked]
    ProofDifference:
      type: object
      required: [field, typed, read]
      properties:
        field: { type: string, enum: [line1, line2, postalCode] }
        typed: { type: string, description: "Empty if the document names a flat and none was typed." }
        read: { type: string }
    ProofRegion:
      description: "Words on one line, in fractions of the page's image from its top left corner."
      type: object
      required: [documentId, page, subject, match, x, 'y', width, height]
      properties:
        documentId: { type: string, format: uuid }
        page: { type: integer }
        subject: { type: string, enum: [name, address, current_address] }
        match: { $ref: '#/components/schemas/ProofMatch' }
        x: { type: number, format: double }
        'y': { type: number, format: double }
        width: { type: number, format: double }
        height: { type: number, format: double }
    ProofDocument:
      type: object
      required: [documentId, status, addressMatch, nameMatch, page, pageAspectRatio]
      properties:
        documentId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ProofStatus' }
        addressMatch: { $ref: '#/components/schemas/ProofMatch' }
        nameMatch: { $ref: '#/components/schemas/ProofMatch' }
        page: { type: integer, nullable: true, description: "The page to show, from 1. Null if the document has no region." }
        pageAspectRatio: { type: number, format: double, nullable: true, description: "That page's width divided by its height." }
    ProofCheck:
      type: object
      required: [status, addressMatch, nameMatch, nameAsRead, householdName, differences, hasOnlyCurrentAddress, documents, regions]
      properties:
        status: { $ref: '#/components/schemas/ProofStatus' }
        addressMatch: { $ref: '#/components/schemas/ProofMatch' }
        nameMatch: { $ref: '#/components/schemas/ProofMatch' }
        nameAsRead: { type: string, nullable: true }
        householdName: { type: string, nullable: true, description: "The household member whose name was found instead of the requester's." }
        differences: { type: array, items: { $ref: '#/components/schemas/ProofDifference' }, description: "Empty unless addressMatch is differs." }
        hasOnlyCurrentAddress: { type: boolean }
        documents: { type: array, items: { $ref: '#/components/schemas/ProofDocument' }, description: "The best evidence comes first." }
        regions: { type: array, items: { $ref: '#/components/schemas/ProofRegion' } }
    DraftTarget:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid, description: "The new draft's id, generated by the client." }
    RequestStatus:
      type: string
      enum: [draft, pending, in_review, approved, rejected, withdrawn]
    RejectReason:
      type: string
      enum: [invalid_document, address_mismatch, needs_more_info, other]
    HouseholdMember:
      x-go-type: requestcontent.HouseholdMember
      x-go-type-import: { path: readdress.app/server/internal/requestcontent }
      type: object
      required: [fullName, institutionIds]
      properties:
        fullName: { type: string, description: "1 to 120 code points, and neither the requester's name nor another member's." }
        institutionIds: { type: array, items: { type: string, format: uuid }, description: "Those of the request's institutions where this person is a customer. May be empty." }
        customerReferences: { type: object, additionalProperties: { type: string }, description: "Keyed by institution id, at most 64 code points each." }
    RequestContent:
      x-go-type: requestcontent.Content
      x-go-type-import: { path: readdress.app/server/internal/requestcontent }
      type: object
      required: [currentAddress, newAddress, effectiveDate, institutionIds, documentIds]
      properties:
        currentAddress: { $ref: '#/components/schemas/Address' }
        newAddress: { $ref: '#/components/schemas/Address' }
        effectiveDate: { type: string, description: "A calendar date, YYYY-MM-DD." }
        institutionIds: { type: array, items: { type: string, format: uuid } }
        documentIds: { type: array, items: { type: string, format: uuid } }
        customerReferences: { type: object, additionalProperties: { type: string }, description: "Keyed by institution id, at most 64 code points each." }
        userMessage: { type: string, nullable: true }
        householdMembers: { type: array, items: { $ref: '#/components/schemas/HouseholdMember' }, description: "At most 7 more people who move. By sending them, the requester declares that they may act for them." }
        householdOnlyInstitutionIds: { type: array, items: { type: string, format: uuid }, description: "Those of institutionIds where the requester is not a customer. Each needs a household member." }
        endDate: { type: string, nullable: true, description: "The last day of a temporary move, YYYY-MM-DD: after effectiveDate, and at most 2 years later." }
        unlistedInstitutionNames: { type: array, items: { type: string }, description: "At most 10 institutions that the requester tells themselves, of 1 to 120 code points each." }
    Submission:
      allOf:
        - { $ref: '#/components/schemas/RequestContent' }
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
            correctsRequestId: { type: string, format: uuid, description: "The approved request whose addresses or dates this one corrects. The server adds the move's institutions, with their people, so institutionIds may be empty." }
            extendsRequestId: { type: string, format: uuid, description: "The approved request whose move this one tells more institutions of, with the same addresses and dates. For an institution that was told before, the server adds the people whom it was told of." }
    Resubmission:
      allOf:
        - { $ref: '#/components/schemas/RequestContent' }
        - type: object
          required: [expectedVersion]
          properties:
            expectedVersion: { type: integer }
    RequestVersion:
      allOf:
        - { $ref: '#/components/schemas/RequestContent' }
        - type: object
          required: [version, requesterName, adminNote, rejectReason, submittedAt, decidedAt]
          properties:
            version: { type: integer }
            requesterName: { type: string, description: "The name at submission." }
            referenceLabels: { type: object, additionalProperties: { type: string }, description: "For each institution at which anybody has a customer reference, its resolvedReferenceLabel at submission." }
            adminNote: { type: string, nullable: true }
            rejectReason: { allOf: [{ $ref: '#/components/schemas/RejectReason' }], nullable: true }
            submittedAt: { type: string, format: date-time }
            decidedAt: { type: string, format: date-time, nullable: true }
    MoveMembership:
      description: A request's part in its move, which is a first request with the requests that extend or correct it.
      type: object
      properties:
        moveId: { type: string, format: uuid, description: "The id of the move's first request." }
        correctsRequestId: { type: string, format: uuid }
        extendsRequestId: { type: string, format: uuid }
        replacedByRequestId: { type: string, format: uuid, description: "The approved correction that replaced this request." }
        cancelledAt: { type: string, format: date-time, description: "When the move was cancelled or recalled." }
        isRecalled: { type: boolean, description: "Whether an admin cancelled the move. Set with cancelledAt." }
    Request:
      allOf:
        - { $ref: '#/components/schemas/RequestVersion' }
        - { $ref: '#/components/schemas/MoveMembership' }
        - type: object
          required: [id, userId, referenceCode, status, assignedAdminId, updatedAt]
          properties:
            id: { type: string, format: uuid }
            userId: { type: string, format: uuid }
            referenceCode: { type: string }
            status: { $ref: '#/components/schemas/RequestStatus' }
            assignedAdminId: { type: string, format: uuid, nullable: true, description: "Null outside the admin routes." }
            updatedAt: { type: string, format: date-time }
    RequestPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Request' } }
        nextCursor: { type: string, nullable: true }
    LastApprovedRequest:
      type: object
      properties:
        request: { $ref: '#/components/schemas/Request' }
    RequestDetail:
      allOf:
        - { $ref: '#/components/schemas/Request' }
        - type: object
          required: [institutions, documents, notifications, auditEvents, earlierVersions]
          properties:
            institutions: { type: array, items: { $ref: '#/components/schemas/Institution' }, description: "Those of every version, by name." }
            documents: { type: array, items: { $ref: '#/components/schemas/Document' }, description: "The current version's, in the order of documentIds. Empty after this version's audit event documents_erased." }
            notifications: { type: array, items: { $ref: '#/components/schemas/Notification' } }
            auditEvents: { type: array, items: { $ref: '#/components/schemas/AuditEvent' }, description: "Oldest first." }
            earlierVersions: { type: array, items: { $ref: '#/components/schemas/RequestVersion' }, description: "Oldest first." }
            moveNotifications: { type: array, items: { $ref: '#/components/schemas/MoveNotification' }, description: "The latest notice to each institution across the move's requests, in the order of Progress and then by name." }
            unlistedNotices: { type: array, items: { $ref: '#/components/schemas/UnlistedNotice' }, description: "Those of the move's approved requests, by name." }
            fraudReports: { type: array, items: { $ref: '#/components/schemas/FraudReport' }, description: "The move's, newest first. Only on the admin routes, and never for the caller's own request." }
            review: { $ref: '#/components/schemas/Review' }
    AttachmentState:
      type: string
      enum: [available, too_large, not_ready, failed]
    ReviewWarningCode:
      type: string
      enum: [document_reused, name_changed, similar_request]
    ReviewWarning:
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/ReviewWarningCode' }
        documentId: { type: string, format: uuid, description: "The file that another account also submitted." }
        previousName: { type: string, description: "The name on the last approved request." }
        requestId: { type: string, format: uuid, description: "Another account's similar request." }
        referenceCode: { type: string, description: "That of requestId." }
        institutionId: { type: string, format: uuid, description: "Where requestId has the same customer reference. Absent if it has the same name and current address." }
    ApprovedProof:
      type: object
      required: [documentId, requestId, referenceCode, approvedAt]
      properties:
        documentId: { type: string, format: uuid }
        requestId: { type: string, format: uuid, description: "The requester's latest earlier request that was approved with the same file." }
        referenceCode: { type: string }
        approvedAt: { type: string, format: date-time }
    Review:
      description: 'Present only on the admin routes.'
      type: object
      required: [requesterEmail, requesterPhone, requesterLocale, requesterDeleted, assignedAdminName, expiresAt, attachmentState, warnings, actorNames, removedFileNames]
      properties:
        requesterEmail: { type: string }
        requesterPhone: { type: string }
        requesterLocale: { $ref: '#/components/schemas/Locale' }
        requesterDeleted: { type: boolean }
        assignedAdminName: { type: string, nullable: true }
        expiresAt: { type: string, format: date-time, nullable: true, description: "When a request in review is released automatically." }
        attachmentState: { $ref: '#/components/schemas/AttachmentState' }
        warnings: { type: array, items: { $ref: '#/components/schemas/ReviewWarning' } }
        actorNames: { type: object, additionalProperties: { type: string }, description: "Keyed by the audit events' actorId. A deleted account has no entry." }
        removedFileNames: { type: object, additionalProperties: { type: string }, description: "Keyed by the id of each document that only earlier versions have." }
        proofCheck: { $ref: '#/components/schemas/ProofCheck' }
        correctedRequest: { $ref: '#/components/schemas/Request' }
        approvedProofs: { type: array, items: { $ref: '#/components/schemas/ApprovedProof' } }
        repeatedInstitutionIds: { type: array, items: { type: string, format: uuid }, description: "Those of an extension that an earlier request of the move has told." }
        accessLog: { type: array, items: { $ref: '#/components/schemas/AccessEntry' }, description: "Oldest first. Empty for the caller's own request." }
    AccessEntry:
      description: "An admin's read, which also stands for its repeats in the next 15 minutes, or a fraud report's dismissal."
      type: object
      required: [id, action, actorId, actorName, at]
      properties:
        id: { type: integer, format: int64 }
        action: { $ref: '#/components/schemas/AccessAction' }
        actorId: { type: string, format: uuid }
        actorName: { type: string, nullable: true, description: "Null for a deleted account." }
        documentId: { type: string, format: uuid, description: "For preview_viewed and document_downloaded." }
        institutionId: { type: string, format: uuid, description: "For fraud_report_dismissed." }
        at: { type: string, format: date-time }
    AccessAction:
      type: string
      enum: [request_viewed, preview_viewed, document_downloaded, fraud_report_dismissed]
    Approval:
      type: object
      required: [expectedVersion]
      properties:
        expectedVersion: { type: integer }
        attachDocuments: { type: boolean }
    Rejection:
      type: object
      required: [expectedVersion, note]
      properties:
        expectedVersion: { type: integer }
        note: { type: string, description: "10 to 1000 code points." }
        rejectReason: { allOf: [{ $ref: '#/components/schemas/RejectReason' }], description: "Defaults to other." }
    Release:
      type: object
      properties:
        note: { type: string, description: "For other admins, at most 1000 code points. The requester never reads it." }
    Recall:
      type: object
      required: [note]
      properties:
        note: { type: string, description: "10 to 1000 code points. Only admins read it." }
    QueueItem:
      allOf:
        - { $ref: '#/components/schemas/MoveMembership' }
        - type: object
          required: [id, userId, referenceCode, requesterName, requesterEmail, requesterDeleted, status, version, institutionCount, assignedAdminId, assignedAdminName, submittedAt, decidedAt]
          properties:
            id: { type: string, format: uuid }
            userId: { type: string, format: uuid }
            referenceCode: { type: string }
            requesterName: { type: string }
            requesterEmail: { type: string, description: "Empty for a deleted account." }
            requesterDeleted: { type: boolean }
            status: { $ref: '#/components/schemas/RequestStatus' }
            version: { type: integer }
            institutionCount: { type: integer }
            assignedAdminId: { type: string, format: uuid, nullable: true }
            assignedAdminName: { type: string, nullable: true }
            submittedAt: { type: string, format: date-time }
            decidedAt: { type: string, format: date-time, nullable: true }
    QueuePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/QueueItem' } }
        nextCursor: { type: string, nullable: true }
    QueueChanges:
      type: object
      required: [items, counts]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/QueueItem' } }
        counts: { $ref: '#/components/schemas/QueueCounts' }
    QueueCounts:
      type: object
      required: [pending, inReview, approved, rejected, failedEmails, oldestPendingAt]
      properties:
        pending: { type: integer }
        inReview: { type: integer }
        approved: { type: integer }
        rejected: { type: integer }
        failedEmails: { type: integer }
        fraudReports: { type: integer, description: "The open ones, except on the caller's own requests." }
        oldestPendingAt: { type: string, format: date-time, nullable: true }
    NotificationChannel:
      type: string
      enum: [email]
    NotificationStatus:
      type: string
      enum: [queued, sent, failed]
    InstitutionResponse:
      type: string
      enum: [updated, customer_not_found, contact_required]
    FailureCause:
      type: string
      enum: [recipient_rejected, mailbox_full, message_too_large, message_rejected, sender_rejected, temporary_failure, relay_unreachable, relay_login_failed, interrupted, bounced, link_revoked, superseded, unknown]
    DeliveryKind:
      type: string
      enum: [initial, resend, reminder]
    Delivery:
      description: One email of a notice, with its attempts.
      type: object
      required: [id, kind, status, attempts, attachDocuments, recipientEmail, failureCause, lastError, createdAt, sentAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/DeliveryKind' }
        status: { $ref: '#/components/schemas/NotificationStatus' }
        attempts: { type: integer }
        attachDocuments: { type: boolean }
        recipientEmail: { type: string, nullable: true, description: "Null before the first attempt." }
        failureCause: { allOf: [{ $ref: '#/components/schemas/FailureCause' }], nullable: true }
        lastError: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
        sentAt: { type: string, format: date-time, nullable: true, description: "When the relay accepted it, even if it bounced or was revoked later." }
    Notification:
      description: The current state of one institution's notice.
      type: object
      required: [id, requestId, institutionId, channel, status, attempts, attachDocuments, nextAttemptAt, sentAt, institutionResponse, institutionNote, respondedAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        institutionId: { type: string, format: uuid }
        channel: { $ref: '#/components/schemas/NotificationChannel' }
        status: { $ref: '#/components/schemas/NotificationStatus' }
        attempts: { type: integer }
        attachDocuments: { type: boolean }
        nextAttemptAt: { type: string, format: date-time, nullable: true }
        sentAt: { type: string, format: date-time, nullable: true }
        institutionResponse: { allOf: [{ $ref: '#/components/schemas/InstitutionResponse' }], nullable: true }
        institutionNote: { type: string, nullable: true }
        respondedAt: { type: string, format: date-time, nullable: true }
        updatedAt: { type: string, format: date-time }
        isBounceTracked: { type: boolean, description: "Whether a bounce mailbox was polled when the email was sent. If not, sent means only that the relay accepted it." }
        isSuperseded: { type: boolean, description: "Whether a later notice to this institution, or a cancellation, replaced it. Such a notice is never sent again." }
        kind: { $ref: '#/components/schemas/NoticeKind' }
        isCancelled: { type: boolean, description: "Present if the move was cancelled." }
        sortedAt: { type: string, format: date-time, description: "When the requester closed it. This is not the institution's confirmation." }
        remindedAt: { type: string, format: date-time }
        needsAttention: { type: boolean, description: "Whether it is in the failed list. Only on the admin routes." }
        deliveryId: { type: string, format: uuid, description: "The current delivery. Only on the admin routes." }
        deliveries: { type: array, items: { $ref: '#/components/schemas/Delivery' }, description: "Oldest first. Only in a RequestDetail on the admin routes." }
        recipientEmail: { type: string, description: "Only on the admin routes." }
        providerMessageId: { type: string, description: "Only on the admin routes." }
        lastError: { type: string, description: "Only on the admin routes." }
        failureCause: { allOf: [{ $ref: '#/components/schemas/FailureCause' }], description: "Also set while a retry is due. Outside the admin routes, only bounced and superseded." }
    NoticeKind:
      type: string
      enum: [original, correction, reissue, cancellation]
    Progress:
      description: A notice is closed once its move is cancelled, or a later move has gone to its institution before it was done.
      type: string
      enum: [needs_you, waiting, done, closed]
    MoveNotification:
      allOf:
        - { $ref: '#/components/schemas/Notification' }
        - type: object
          required: [institutionName, institutionCategory, customerReference, referenceLabel, progress, reissuesLeft]
          properties:
            institutionName: { type: string }
            institutionCategory: { $ref: '#/components/schemas/InstitutionCategory' }
            customerReference: { type: string, nullable: true, description: "As this notice states it." }
            referenceLabel: { type: string }
            people: { type: array, items: { $ref: '#/components/schemas/NoticePerson' }, description: "Whom the notice names, the requester first." }
            progress: { $ref: '#/components/schemas/Progress' }
            reissuesLeft: { type: integer, description: "0 also if the notice is confirmed or closed." }
    NoticePerson:
      type: object
      required: [fullName, isRequester, customerReference]
      properties:
        fullName: { type: string }
        isRequester: { type: boolean }
        customerReference: { type: string, nullable: true }
    InstitutionNotice:
      description: >-
        What one institution may know of a request. The optional fields are absent from a replaced or cancelled notice,
        and from a cancellation.
      type: object
      required: [requestId, referenceCode, kind, earlierReferenceCodes, isSuperseded, isCancelled, isAnswerable, expiresAt, institutionName, referenceLabel, people]
      properties:
        requestId: { type: string, format: uuid }
        referenceCode: { type: string, description: "The request's code, which a reissue or a cancellation repeats." }
        kind: { $ref: '#/components/schemas/NoticeKind' }
        earlierReferenceCodes: { type: array, items: { type: string }, description: "The notices that this one corrects, repeats or cancels." }
        isSuperseded: { type: boolean, description: "Whether a later notice or a cancellation replaced it." }
        isCancelled: { type: boolean, description: "Whether its move is cancelled." }
        isAnswerable: { type: boolean }
        expiresAt: { type: string, format: date-time }
        institutionName: { type: string }
        referenceLabel: { type: string, description: "What each customerReference is, such as Account number." }
        people: { type: array, items: { $ref: '#/components/schemas/NoticePerson' }, description: "The customers. Empty in a cancellation whose requester has deleted the account." }
        requesterName: { type: string }
        currentAddress: { $ref: '#/components/schemas/Address' }
        newAddress: { $ref: '#/components/schemas/Address' }
        effectiveDate: { type: string, description: "A calendar date, YYYY-MM-DD." }
        endDate: { type: string, description: "The last day of a temporary move, YYYY-MM-DD." }
        approvedAt: { type: string, format: date-time }
        institutionResponse: { $ref: '#/components/schemas/NoticeAnswerKind' }
        institutionNote: { type: string }
    NoticeAnswerKind:
      description: Only admins see suspected_fraud and its note.
      type: string
      enum: [updated, customer_not_found, contact_required, suspected_fraud]
    NoticeAnswer:
      type: object
      required: [institutionResponse]
      properties:
        institutionResponse: { $ref: '#/components/schemas/NoticeAnswerKind' }
        institutionNote: { type: string, maxLength: 300, x-go-type-skip-optional-pointer: true, description: "Its reader is unverified, so it must hold no address or account details." }
    MemberReference:
      type: object
      required: [fullName, customerReference]
      properties:
        fullName: { type: string, description: "A household member whom the notice names." }
        customerReference: { type: string }
    Reissue:
      description: At least one reference, of at most 64 code points. A person whose reference is omitted or blank keeps theirs.
      type: object
      properties:
        customerReference: { type: string, x-go-type-skip-optional-pointer: true, description: "The requester's." }
        householdMembers: { type: array, x-go-type-skip-optional-pointer: true, items: { $ref: '#/components/schemas/MemberReference' } }
    UnlistedNotice:
      description: The notice to an institution that is not listed, which the requester hands over. It is never waiting.
      type: object
      required: [id, requestId, institutionName, progress, isCorrected]
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid, description: "The request whose facts it states." }
        institutionName: { type: string }
        progress: { $ref: '#/components/schemas/Progress' }
        isCorrected: { type: boolean, description: "Whether a correction changed it after it was shared or sorted." }
        sharedAt: { type: string, format: date-time, description: "When its link was last handed to the requester." }
        sortedAt: { type: string, format: date-time }
        isCancelled: { type: boolean, description: "Present if the move was cancelled." }
    SharedNotice:
      type: object
      required: [url, subject, message]
      properties:
        url: { type: string }
        subject: { type: string }
        message: { type: string, description: "Plain text in the caller's language, which contains url." }
    Operator:
      type: object
      required: [name, supportEmail, privacyUrl, documentRetentionDays]
      properties:
        name: { type: string }
        supportEmail: { type: string }
        privacyUrl: { type: string }
        documentRetentionDays: { type: integer, nullable: true, description: "Submitted documents are erased this long after their move's last decision or withdrawal. Null if they are kept until the account is deleted." }
    ReviewTime:
      type: object
      required: [usualSeconds]
      properties:
        usualSeconds: { type: integer, nullable: true, description: "The 80th percentile of the wait for the latest 200 decisions of the last 30 days. Null under 10 decisions." }
    Overview:
      x-go-type: overview.Overview
      x-go-type-import: { path: readdress.app/server/internal/overview }
      type: object
      required: [submittedCount, approvedCount, rejectedCount, medianWaitSeconds, p90WaitSeconds, noticeCount, answeredCount, confirmedCount, confirmedShare, requestsPerDay, rejectionReasons, lowestAnswerRates, unlistedNames]
      properties:
        submittedCount: { type: integer, description: "The versions submitted in the period, so a resubmission counts again." }
        approvedCount: { type: integer }
        rejectedCount: { type: integer }
        medianWaitSeconds: { type: integer, nullable: true, description: "From a version's submission to its decision. Null without a decision." }
        p90WaitSeconds: { type: integer, nullable: true }
        noticeCount: { type: integer, description: "The notices sent in the period moved 72 hours back, so each has had that long to be answered." }
        answeredCount: { type: integer }
        confirmedCount: { type: integer }
        confirmedShare: { type: number, format: double, nullable: true, description: "confirmedCount / noticeCount, from 0 to 1. Null without a notice." }
        requestsPerDay: { type: array, description: "Every day of the period, oldest first.", items: { $ref: '#/components/schemas/DayCount' } }
        rejectionReasons: { type: array, description: "The reasons that were used, the most common first.", items: { $ref: '#/components/schemas/ReasonCount' } }
        lowestAnswerRates: { type: array, maxItems: 5, items: { $ref: '#/components/schemas/AnswerRate' } }
        unlistedNames: { type: array, maxItems: 5, items: { $ref: '#/components/schemas/UnlistedName' } }
    DayCount:
      x-go-type: overview.DayCount
      x-go-type-import: { path: readdress.app/server/internal/overview }
      type: object
      required: [date, submittedCount]
      properties:
        date: { type: string, format: date, x-go-type: string }
        submittedCount: { type: integer }
    ReasonCount:
      x-go-type: overview.ReasonCount
      x-go-type-import: { path: readdress.app/server/internal/overview }
      type: object
      required: [reason, rejectedCount]
      properties:
        reason: { $ref: '#/components/schemas/RejectReason' }
        rejectedCount: { type: integer }
    AnswerRate:
      x-go-type: overview.AnswerRate
      x-go-type-import: { path: readdress.app/server/internal/overview }
      type: object
      required: [institutionId, name, category, noticeCount, answeredCount]
      properties:
        institutionId: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/InstitutionCategory' }
        noticeCount: { type: integer }
        answeredCount: { type: integer }
    UnlistedName:
      x-go-type: overview.UnlistedName
      x-go-type-import: { path: readdress.app/server/internal/overview }
      type: object
      required: [name, requesterCount]
      properties:
        name: { type: string }
        requesterCount: { type: integer }
    FraudReportStatus:
      type: string
      enum: [open, dismissed, move_cancelled]
    FraudReport:
      description: An institution's answer suspected_fraud.
      type: object
      required: [id, requestId, referenceCode, requesterName, requesterDeleted, institutionId, institutionName, note, reportedAt, isRetracted, status]
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        referenceCode: { type: string }
        requesterName: { type: string }
        requesterDeleted: { type: boolean }
        institutionId: { type: string, format: uuid }
        institutionName: { type: string }
        note: { type: string, nullable: true }
        reportedAt: { type: string, format: date-time }
        isRetracted: { type: boolean, description: "Whether the institution has given another answer since." }
        status: { $ref: '#/components/schemas/FraudReportStatus' }
    FraudReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FraudReport' } }
        nextCursor: { type: string, nullable: true }
    FailedNotification:
      allOf:
        - { $ref: '#/components/schemas/Notification' }
        - type: object
          required: [referenceCode, requesterName, institutionName, institutionEmail, hasDocuments]
          properties:
            referenceCode: { type: string }
            requesterName: { type: string }
            institutionName: { type: string }
            institutionEmail: { type: string, description: "The current address, which Resend uses." }
            hasDocuments: { type: boolean, description: "False once the request's documents are erased: Resend then attaches none." }
    InstitutionFailureCount:
      type: object
      required: [institutionId, institutionName, noticeCount]
      properties:
        institutionId: { type: string, format: uuid }
        institutionName: { type: string }
        noticeCount: { type: integer }
    FailedNotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FailedNotification' } }
        institutions: { type: array, items: { $ref: '#/components/schemas/InstitutionFailureCount' }, description: "Totals of the whole list, by name." }
        nextCursor: { type: string, nullable: true }
    Resend:
      type: object
      properties:
        dropAttachments: { type: boolean }
        expectedDeliveryId: { type: string, format: uuid, description: "The deliveryId that the caller saw. If it is no longer current, the call is refused with invalid_status." }
    NotificationRevocation:
      type: object
      properties:
        resend: { type: boolean }
        expectedDeliveryId: { type: string, format: uuid, description: "The deliveryId that the caller saw. If it is no longer current, the call is refused with invalid_status." }
    Dismissal:
      type: object
      properties:
        expectedDeliveryId: { type: string, format: uuid, description: "The deliveryId that the caller saw. If it is no longer current, the call is refused with invalid_status." }
    BulkResend:
      type: object
      properties:
        institutionId: { type: string, format: uuid }
    BulkResendResult:
      type: object
      required: [noticeCount, skippedCount]
      properties:
        noticeCount: { type: integer }
        skippedCount: { type: integer, description: "Revoked notices whose institution still has the revoked address. They stay in the failed list." }
    AuditAction:
      type: string
      enum: [submitted, opened, approved, rejected, resubmitted, withdrawn, released, replaced, cancelled, recalled, email_sent, email_failed, email_resent, institution_responded, notice_revoked, notice_reissued, cancellation_sent, documents_erased]
    AuditEvent:
      type: object
      required: [id, requestId, actorId, action, version, institutionId, note, at]
      properties:
        id: { type: string, format: uuid }
        requestId: { type: string, format: uuid }
        actorId: { type: string, format: uuid, nullable: true, description: "Null for the server and institutions, and for an admin outside the admin routes." }
        action: { $ref: '#/components/schemas/AuditAction' }
        version: { type: integer }
        institutionId: { type: string, format: uuid, nullable: true }
        note: { type: string, nullable: true, description: "The admin's note for rejected, and the InstitutionResponse for institution_responded. Only the admin routes have the notes of released and recalled, and not for the caller's own request." }
        institutionResponse: { allOf: [{ $ref: '#/components/schemas/InstitutionResponse' }], description: "Only for institution_responded." }
        isDiscarded: { type: boolean, description: "Marks a response whose link was closed as wrong. Only the admin routes return such an event." }
        at: { type: string, format: date-time }
