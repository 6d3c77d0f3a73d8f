{% macro csrf_field() %}
<input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{% endmacro %}

{% macro logo(size) %}
<img src="{{ url_for('console.static', filename='logo.svg') }}" alt="" width="{{ size }}" height="{{ size }}">
{% endmacro %}

{# `maxlength` is off because a browser would cut pasted text without saying so. #}
{% macro labelled_field(field) %}
<div class="field">
  {{ field.label }}
  {{ field(maxlength=false, aria_invalid="true" if field.errors else "false", **kwargs) }}
  {% for error in field.errors %}<p class="error" role="alert">{{ error }}</p>{% endfor %}
</div>
{% endmacro %}

{% macro stars(rating) %}
<span class="stars" role="img" aria-label="Rated {{ rating }} of 5">{{ "★" * rating }}{{ "☆" * (5 - rating) }}</span>
{% endmacro %}

{% macro staff_name(thread) -%}
{{ thread.staff_member.name or thread.staff_member.role | title }}
{%- endmacro %}

{% macro device_details(details) %}
<dl class="facts">
  {% for name, label in DETAIL_LABELS.items() if name in details %}
  <div><dt>{{ label }}</dt><dd>{{ details[name] | detail }}</dd></div>
  {% endfor %}
</dl>
{% endmacro %}
