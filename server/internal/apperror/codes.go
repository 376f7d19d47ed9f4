package apperror

// Code identifies a refusal. The app shows its own text for each one.
type Code string

// The values of the API's ErrorCode schema.
const (
	Unauthenticated             Code = "unauthenticated"
	InvalidAuthorizationCode    Code = "invalid_authorization_code"
	Forbidden                   Code = "forbidden"
	OwnRequest                  Code = "own_request"
	NotFound                    Code = "not_found"
	QueueEmpty                  Code = "queue_empty"
	MethodNotAllowed            Code = "method_not_allowed"
	MalformedRequest            Code = "malformed_request"
	BodyTooLarge                Code = "body_too_large"
	ValidationFailed            Code = "validation_failed"
	ProfileIncomplete           Code = "profile_incomplete"
	OpenRequestExists           Code = "open_request_exists"
	AlreadySubmitted            Code = "already_submitted"
	InvalidStatus               Code = "invalid_status"
	VersionMismatch             Code = "version_mismatch"
	NotAssignee                 Code = "not_assignee"
	RequesterDeleted            Code = "requester_deleted"
	NoticeSuperseded            Code = "notice_superseded"
	NoticeConfirmed             Code = "notice_confirmed"
	ReissueLimitReached         Code = "reissue_limit_reached"
	MoveCancelled               Code = "move_cancelled"
	MoveOutdated                Code = "move_outdated"
	MoveMismatch                Code = "move_mismatch"
	CorrectionUnchanged         Code = "correction_unchanged"
	DeletionBlockedPending      Code = "deletion_blocked_pending"
	DeletionBlockedInReview     Code = "deletion_blocked_in_review"
	DeletionBlockedEmailsQueued Code = "deletion_blocked_emails_queued"
	LastAdmin                   Code = "last_admin"
	EmailTaken                  Code = "email_taken"
	VerificationCodeExpired     Code = "verification_code_expired"
	VerificationCodeLocked      Code = "verification_code_locked"
	DocumentSubmitted           Code = "document_submitted"
	FileMissing                 Code = "file_missing"
	FileEmpty                   Code = "file_empty"
	FileTooLarge                Code = "file_too_large"
	FileTypeUnsupported         Code = "file_type_unsupported"
	FileDamaged                 Code = "file_damaged"
	FilePasswordProtected       Code = "file_password_protected"
	ImageTooLarge               Code = "image_too_large"
	AttachmentsTooLarge         Code = "attachments_too_large"
	AttachmentsNotReady         Code = "attachments_not_ready"
	AttachmentsFailed           Code = "attachments_failed"
	ImportTooLarge              Code = "import_too_large"
	ImportUnreadable            Code = "import_unreadable"
	ImportColumnsMissing        Code = "import_columns_missing"
	ImportRowsInvalid           Code = "import_rows_invalid"
	DocumentQuotaExceeded       Code = "document_quota_exceeded"
	UploadQuotaExceeded         Code = "upload_quota_exceeded"
	SubmissionQuotaExceeded     Code = "submission_quota_exceeded"
	RateLimited                 Code = "rate_limited"
	Unavailable                 Code = "unavailable"
	Internal                    Code = "internal"
)

// FieldCode identifies what is wrong with one input field.
type FieldCode string

// The values of the API's FieldErrorCode schema.
const (
	FieldRequired          FieldCode = "required"
	FieldTooShort          FieldCode = "too_short"
	FieldTooLong           FieldCode = "too_long"
	FieldInvalidCharacters FieldCode = "invalid_characters"
	FieldInvalid           FieldCode = "invalid"
	FieldSameAddress       FieldCode = "same_address"
	FieldTooEarly          FieldCode = "too_early"
	FieldTooLate           FieldCode = "too_late"
	FieldTooMany           FieldCode = "too_many"
	FieldDuplicate         FieldCode = "duplicate"
	FieldInactive          FieldCode = "inactive"
	FieldMissing           FieldCode = "missing"
)
