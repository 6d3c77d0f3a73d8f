{% from "console/_macros.html" import device_details, stars %}
{% set store = thread.store %}
<aside id="context" class="context stack" aria-label="Store" tabindex="0" data-region>
  <section class="card stack">
    <h2>Conversation</h2>
    <dl class="facts">
      <div><dt>First reply</dt><dd>{{ thread.first_reply_duration | duration if thread.first_reply_duration else "Not yet" }}</dd></div>
      <div><dt>Latest rating</dt><dd>{{ stars(thread.rating) if thread.rating else "Not rated" }}</dd></div>
      <div><dt>Role</dt><dd>{{ thread.staff_member.role | title }}</dd></div>
      <div><dt>Times are in</dt><dd>{{ store.time_zone | replace("_", " ") }}</dd></div>
    </dl>
  </section>
  <section class="card stack">
    <h2>Set-up checklist</h2>
    {% if thread.checklist %}
    <dl class="facts">
      {% for step, label in (("product", "First product"), ("printer", "Printer"), ("scale", "Scale")) %}
      {% set state = thread.checklist[step] %}
      <div><dt>{{ label }}</dt><dd><span class="pill {{ state }}">{{ "To do" if state == "pending" else state | title }}</span></dd></div>
      {% endfor %}
    </dl>
    {% else %}
    <p class="muted">It appears when the device next connects.</p>
    {% endif %}
  </section>
  <section class="card stack">
    <h2>Device</h2>
    {% if thread.device_details %}
    {{ device_details(thread.device_details) }}
    <p class="muted">Sent {{ thread.device_details_at | local_time(store.time_zone, "MMM d, h:mm a") }}</p>
    {% else %}
    <p class="muted">Nothing sent yet. Ask them to tap “Attach device details” above the message box.</p>
    {% endif %}
  </section>
</aside>
