{% from "console/_macros.html" import device_details, staff_name, stars %}
{% set time_zone = thread.store.time_zone %}
<div id="timeline" class="timeline" role="region" aria-label="Messages" tabindex="0" data-region>
  <ol {% if timeline.last_sequence > thread.agent_read_sequence %}data-unread-sequence="{{ timeline.last_sequence }}"{% endif %}>
    {% if timeline.first_sequence > 1 %}
    <li class="event"><a id="earlier" href="{{ url_for('.show_thread', before=timeline.first_sequence, **filters) }}">Earlier messages</a></li>
    {% endif %}
    {% for entry in timeline.entries %}
    {% set day = entry.created_at | local_time(time_zone, "EEE, MMM d, y") %}
    {% set time = entry.created_at | local_time(time_zone) %}
    {% if loop.changed(day) %}<li class="event">{{ day }}</li>{% endif %}
    {% if entry.kind is undefined %}
    <li class="bubble note">
      <p class="byline">Internal note · {{ entry.agent_name }} · {{ time }}</p>
      <p class="text">{{ entry.text }}</p>
    </li>
    {% elif entry.kind == "resolution" %}
    <li class="event">Resolved by {{ entry.agent_name }} · {{ time }}</li>
    {% else %}
    <li class="bubble {{ entry.kind }}">
      <p class="byline">
        {{ entry.agent_name or staff_name(thread) }} · {{ time }}
        {% if entry.kind == "reply" %}· {{ "Read" if entry.sequence <= thread.staff_read_sequence else "Sent" }}{% endif %}
      </p>
      {% if entry.rating %}{{ stars(entry.rating) }}{% endif %}
      {% if entry.image_id %}
      {% set photo_url = url_for(".download_photo", message_id=entry.id) %}
      <a id="photo-{{ entry.id }}" href="{{ photo_url }}" target="_blank"><img src="{{ photo_url }}" alt="Photo from the store"></a>
      {% endif %}
      {% if entry.text %}<p class="text" dir="auto">{{ entry.text }}</p>{% endif %}
      {% if entry.guide_id %}<p class="attachment">Guide: {{ GUIDE_TITLES[entry.guide_id] }}</p>{% endif %}
      {% if entry.screen_id %}<p class="attachment">Button: {{ SCREEN_TITLES[entry.screen_id] }}</p>{% endif %}
      {% if entry.device_details %}
      <details id="details-{{ entry.id }}" class="attachment">
        <summary id="summary-{{ entry.id }}">Device details</summary>
        {{ device_details(entry.device_details) }}
      </details>
      {% endif %}
    </li>
    {% endif %}
    {% endfor %}
    {% if timeline.last_sequence < thread.last_sequence %}
    <li class="event"><a id="latest" href="{{ url_for('.show_thread', **filters) }}">Latest messages</a></li>
    {% elif timeline.is_staff_typing %}
    <li class="muted">{{ staff_name(thread) }} is typing…</li>
    {% endif %}
  </ol>
</div>
