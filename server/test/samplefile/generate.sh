#!/usr/bin/env bash
# Writes generated/: the sample photo in codings that Go cannot encode. The files are committed, so the tests do not
# need ImageMagick, libjpeg-turbo's cjpeg or qpdf.
set -euo pipefail
cd "$(dirname "$0")/generated"
work_directory=$(mktemp -d)
trap 'rm -r "$work_directory"' EXIT
photo=$work_directory/photo.ppm
page=$work_directory/page.pdf

# Writes a page that renders at the photo's size. $1 is its content stream, $2 lists its form fields, and $3
# adds to its catalog.
write_page() {
  cat >"$page" <<PDF
%PDF-1.7
1 0 obj << /Type /Catalog /Pages 2 0 R /AcroForm << /Fields [$2] >> ${3:-} >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 48 32] /Resources << >> /Contents 4 0 R /Annots [$2] >> endobj
4 0 obj << /Length ${#1} >> stream
$1
endstream endobj
5 0 obj << /Type /Annot /Subtype /Widget /FT /Tx /T (name) /F 4 /Rect [0 16 24 32] /AP << /N 6 0 R >> >> endobj
6 0 obj << /Type /XObject /Subtype /Form /BBox [0 0 24 16] /Length 14 >> stream
0 0 24 16 re f
endstream endobj
trailer << /Root 1 0 R /Size 7 >>
PDF
}

# The page has no cross-reference table, which qpdf rebuilds with a warning.
convert_page() {
  qpdf --no-warn --warning-exit-0 --static-id "$page" "$@"
}

convert -size 96x64 xc:white -fill black -draw 'rectangle 0,0 47,31' -depth 8 "$photo"

cjpeg -progressive "$photo" >progressive.jpg
cjpeg -progressive -restart 1 "$photo" >progressive-restart.jpg
cjpeg -sample 3x1 "$photo" >subsampled-3x1.jpg
cjpeg -arithmetic "$photo" >arithmetic.jpg
convert "$photo" -colorspace CMYK cmyk.jpg
convert "$photo" -colorspace CMYK -sampling-factor 2x2 cmyk-subsampled.jpg
convert "$photo" -strip PNG8:palette.png
convert "$photo" -strip -interlace PNG PNG64:interlaced-16-bit.png

write_page '0 16 24 16 re f' ''
convert_page --encrypt '' owner 256 -- aes-owner-password.pdf
convert_page --encrypt user owner 256 -- aes-user-password.pdf
convert_page --linearize --object-streams=generate --rotate=90 rotated.pdf
write_page '' '5 0 R'
convert_page form.pdf
write_page '0 16 24 16 re f' '' '/OpenAction << /S /JavaScript /JS (app.alert(1)) >>'
convert_page --object-streams=generate --encrypt '' owner 256 -- encrypted-script.pdf
