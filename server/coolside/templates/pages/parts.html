{% set ICON_PATHS = {
  "calendar": "M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10h16M8 3v4M16 3v4",
  "check": "M5 12.5l4.5 4.5L19 7",
  "clock": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7v5l3 2",
  "close": "M7 7l10 10M17 7L7 17",
  "home": "M3 11l9-8 9 8M5 9.5V20h5v-6h4v6h5V9.5",
  "mail": "M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 7l8 6 8-6",
  "phone": "M5 4h4l2 5-2.5 1.5a11 11 0 0 0 5 5L15 13l5 2v4a2 2 0 0 1-2 2A16 16 0 0 1 3 6a2 2 0 0 1 2-2z",
  "pin": "M12 21s-7-6-7-11a7 7 0 0 1 14 0c0 5-7 11-7 11zM12 7.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5z",
  "refund": "M9 5L4 10l5 5M4 10h11a4.5 4.5 0 0 1 0 9h-3",
  "shield": "M12 3l8 3v6c0 4.5-3.5 7.5-8 9-4.5-1.5-8-4.5-8-9V6zM9 12l2 2 4-4",
  "trash": "M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5",
} %}

{% macro render_tile(icon, tone="info") %}
<span class="tile {{ tone }}"><svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ ICON_PATHS[icon] }}"/></svg></span>
{% endmacro %}

{% macro render_item(icon, title, detail="") %}
{{ render_tile(icon) }}
<div>
  <strong dir="auto">{{ title }}</strong>
  {% if detail %}<small class="secondary">{{ detail }}</small>{% endif %}
</div>
{% endmacro %}

{% macro render_notice(icon, tone, texts, summary="") %}
<div class="card notice">
  {{ render_tile(icon, tone) }}
  <h1>{{ texts.title }}</h1>
  {% if summary %}<strong>{{ summary }}</strong>{% endif %}
  <p class="secondary">{{ texts.body }}</p>
  {# An empty href reloads the page. #}
  {% if "action" in texts %}<a class="button" href="">{{ texts.action }}</a>{% endif %}
</div>
{% endmacro %}
