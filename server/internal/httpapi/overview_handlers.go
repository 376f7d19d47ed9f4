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
	return oapi.GetOverview200JSONResponse(figures), err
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
