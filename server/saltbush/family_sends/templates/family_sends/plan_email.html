{#- Mail clients drop style sheets and most layout, so this uses tables and inline styles. -#}
{%- set font = "font-family: Outfit, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;" -%}
{%- set wrap = "overflow-wrap: anywhere; word-break: break-word;" -%}
{%- set row_styles = {
  "lead": "font-size: 20px; line-height: 27px; font-weight: 600;",
  "strong": "font-size: 17px; line-height: 24px; font-weight: 600;",
  "body": "font-size: 17px; line-height: 24px;",
  "note": "font-size: 16px; line-height: 23px; color: #56625D;",
} -%}
{%- set tones = {
  "plain": {"fill": "#FFFFFF", "border": "#E4E0D6", "heading": "#56625D"},
  "accent": {"fill": "#E2EFE9", "border": "#E2EFE9", "heading": "#286655"},
  "info": {"fill": "#E5EEF3", "border": "#E5EEF3", "heading": "#2C566E"},
} -%}

{%- macro render_lines(text) -%}
  {%- for line in text.splitlines() %}{{ line }}{% if not loop.last %}<br>{% endif %}{% endfor -%}
{%- endmacro -%}

{%- macro render_row(row) -%}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
  <tr>
    {%- if row.marker %}
    <td width="30" valign="top" style="{{ font }} padding-top: 8px; font-size: 17px; line-height: 24px; font-weight: 700; color: #286655;">{{ row.marker }}</td>
    {%- endif %}
    <td style="{{ font }} {{ wrap }} padding-top: 8px; color: #17211E; {{ row_styles[row.style] }}">
      {{- render_lines(row.text) -}}
      {%- if row.detail and row.detail_url %}
      <br><a href="{{ row.detail_url }}" style="display: inline-block; padding: 4px 0; font-weight: 600; color: #286655;">{{ row.detail }}</a>
      {%- elif row.detail %}
      <br><span style="font-weight: 400; color: #56625D;">{{ render_lines(row.detail) }}</span>
      {%- endif %}
    </td>
  </tr>
</table>
{%- endmacro -%}

<!DOCTYPE html>
<html lang="en-AU">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light">
<title>{{ subject }}</title>
</head>
<body style="margin: 0; background: #F9F7F2;">
<div role="main" style="{{ font }} {{ wrap }} max-width: 600px; margin: 0 auto; padding: 20px 16px; color: #17211E;">
  <div style="padding: 22px 20px; border-radius: 20px; background: #286655; color: #FFFFFF;">
    <p style="margin: 0; font-size: 13px; font-weight: 600; letter-spacing: 1px; text-transform: uppercase;">Bushfire plan</p>
    <h1 style="margin: 6px 0 0; font-size: 28px; line-height: 34px;">{{ plan_name }}</h1>
    <p style="margin: 10px 0 0; font-size: 16px; line-height: 23px;"><strong>{{ status }}</strong> · Updated {{ updated_date }}<br>{{ notices.not_a_warning }}</p>
  </div>
  <p style="margin: 20px 4px; font-size: 17px; line-height: 25px;">Hi {{ recipient_name or "there" }},<br>{{ sender_name }} wants you to have this bushfire plan. Please read it and keep it handy.</p>
  {%- for section in sections %}
  {%- set tone = tones[section.tone] %}
  <div style="margin-top: 12px; padding: 18px 20px; border: 1px solid {{ tone.border }}; border-radius: 20px; background: {{ tone.fill }};">
    <h2 style="margin: 0; font-size: 13px; font-weight: 600; letter-spacing: 1px; text-transform: uppercase; color: {{ tone.heading }};">{{ section.heading }}</h2>
    {%- for row in section.rows %}
    {{ render_row(row) }}
    {%- else %}
    {{ render_row({"text": "Not answered yet", "style": "note"}) }}
    {%- endfor %}
  </div>
  {%- endfor %}
  <p style="margin: 16px 4px 0; font-size: 14px; line-height: 20px; color: #56625D;">{{ sender_email }} sent this with Saltbush. Reply to this email to write to them.<br><br>{{ notices.disclaimer }}</p>
</div>
</body>
</html>
