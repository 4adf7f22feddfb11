# The usual fire season of each region. Starter reminders repeat yearly, so the year only sets
# their first occurrence. Agencies declare the real dates each year, district by district.

# https://www.act.gov.au/our-canberra/latest-news/2018/september/early-start-to-the-act-bushfire-season
ACT: { start: 2025-10-01, end: 2026-03-31 }
# https://nsw.gov.au/news/september-marks-bushfire-danger-period-for-coastal-nsw
NSW: { start: 2025-10-01, end: 2026-03-31 }
# https://securent.nt.gov.au/prepare-for-an-emergency/fires/bushfires/fire-management-in-the-nt
NT-North: { start: 2025-04-01, end: 2025-11-30 }
NT-Central: { start: 2025-10-01, end: 2026-03-31 }
# Inferred from councils: https://www.ipswich.qld.gov.au/services/emergency_management/be-bushfire-ready
QLD: { start: 2025-07-01, end: 2026-02-28 }
# Inferred from past declarations: https://cfs.sa.gov.au/home/criimson/cfs-media-release-issued-29-oct-0656/
SA: { start: 2025-11-01, end: 2026-04-30 }
# https://alert.tas.gov.au/get-ready/bushfire
TAS: { start: 2025-10-01, end: 2026-04-30 }
# Inferred from past declarations: https://news.cfa.vic.gov.au/news/victoria-s-fire-season-begins
VIC: { start: 2025-10-01, end: 2026-04-30 }
# A secondary source: http://www.therenguard.org/bushfires-and-your-water-supply.html
WA-North: { start: 2025-06-01, end: 2025-10-31 }
WA-South: { start: 2025-10-01, end: 2026-04-30 }
