{% from "console/_macros.html" import staff_name %}
{% set is_resolved = thread.status == "resolved" %}
<header id="thread-header" class="thread-header" data-region>
  <div class="thread-title">
    <h1 class="single-line">{{ thread.store.name }}</h1>
    <p class="muted">{{ staff_name(thread) }} <span class="pill {{ thread.status }}">{{ thread.status | title }}</span></p>
  </div>
  <div class="row">
    <select id="assignee" name="assignee_id" aria-label="Assignee" aria-keyshortcuts="a">
      <option value="">Unassigned</option>
      {% for agent in agents %}
      <option value="{{ agent.id }}" {% if agent.id == thread.assignee_id %}selected{% endif %}>{{ agent.name }}</option>
      {% endfor %}
    </select>
    <button id="assign" class="secondary" formaction="{{ url_for('.assign_thread', **filters) }}">Assign</button>
    <button id="change-status" class="secondary" aria-keyshortcuts="e"
      formaction="{{ url_for('.reopen_thread' if is_resolved else '.resolve_thread', **filters) }}">
      {{- "Reopen" if is_resolved else "Resolve" -}}
    </button>
  </div>
</header>
