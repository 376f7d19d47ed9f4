package httpapi

import (
	"context"
	"net/http"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/overview"
)

func (h *Handlers) GetOverview(ctx context.Context, request oapi.GetOverviewRequestObject) (oapi.GetOverviewResponseObject, error) {
	period := overview.Period{DayCount: request.Params.Days, TimeZone: request.Params.TimeZone}
	figures, err := h.Overview.GetOverview(ctx, getPrincipal(ctx), period)
	return oapi.GetOverview200JSONResponse(toOverview(figures)), err
}

func (h *Handlers) ExportOverview(ctx context.Context, request oapi.ExportOverviewRequestObject) (oapi.ExportOverviewResponseObject, error) {
	period := overview.Period{DayCount: request.Params.Days, TimeZone: request.Params.TimeZone}
	figures, err := h.Overview.GetOverview(ctx, getPrincipal(ctx), period)
	return overviewCSVResponse{figures}, err
}

type overviewCSVResponse struct{ overview.Overview }

func (r overviewCSVResponse) VisitExportOverviewResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "text/csv; charset=utf-8")
	w.Header().Set("Content-Disposition", `attachment; filename="readdress-overview.csv"`)
	return r.WriteCSV(w)
}

func toOverview(figures overview.Overview) oapi.Overview {
	return oapi.Overview{
		SubmittedCount:    figures.SubmittedCount,
		ApprovedCount:     figures.ApprovedCount,
		RejectedCount:     figures.RejectedCount,
		MedianWaitSeconds: figures.MedianWaitSeconds,
		P90WaitSeconds:    figures.P90WaitSeconds,
		NoticeCount:       figures.NoticeCount,
		AnsweredCount:     figures.AnsweredCount,
		ConfirmedCount:    figures.ConfirmedCount,
		ConfirmedShare:    figures.ConfirmedShare,
		RequestsPerDay:    mapItems(figures.RequestsPerDay, func(day overview.DayCount) oapi.DayCount { return oapi.DayCount(day) }),
		UnlistedNames:     mapItems(figures.UnlistedNames, func(name overview.UnlistedName) oapi.UnlistedName { return oapi.UnlistedName(name) }),
		RejectionReasons: mapItems(figures.RejectionReasons, func(reason overview.ReasonCount) oapi.ReasonCount {
			return oapi.ReasonCount{Reason: oapi.RejectReason(reason.Reason), RejectedCount: reason.RejectedCount}
		}),
		LowestAnswerRates: mapItems(figures.LowestAnswerRates, func(rate overview.AnswerRate) oapi.AnswerRate {
			return oapi.AnswerRate{
				InstitutionID: rate.Institution.ID,
				Name:          rate.Institution.Name,
				Category:      oapi.InstitutionCategory(rate.Institution.Category),
				NoticeCount:   rate.NoticeCount,
				AnsweredCount: rate.AnsweredCount,
			}
		}),
	}
}
