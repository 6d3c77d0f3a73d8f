{% from "console/_macros.html" import staff_name, stars %}
<div id="thread-list" class="thread-list" data-region>
  <nav class="chips" aria-label="Status">
    {% for status, count in counts.items() %}
    <a id="status-{{ status }}" class="chip" data-count="{{ count }}"
      href="{{ url_for('console.inbox.show_inbox', status=status, mine=filters.mine) }}"
      {% if status == filters.status and not filters.search %}aria-current="true"{% endif %}>{{ status | title }} {{ count }}</a>
    {% endfor %}
  </nav>
  <p class="list-heading row muted">
    {{ "Newest first" if filters.search or filters.status == "resolved" else "Longest wait first" }}
    <a id="assignee-filter" href="{{ url_for('console.inbox.show_inbox', **dict(filters, mine=none if filters.mine else true)) }}">
      {{ "Show everyone's" if filters.mine else "Show only mine" }}
    </a>
  </p>
  <ul>
    {% for item in threads %}
    <li>
      <a id="thread-{{ item.id }}" class="thread-link"
        href="{{ url_for('console.threads.show_thread', store_id=item.store_id, thread_id=item.id, **filters) }}"
        {% if item.id == selected_id %}aria-current="true"{% endif %}>
        <span class="row">
          <strong class="single-line">{{ item.store.name }}</strong>
          <span class="pill {{ item.status }}">
            {%- if filters.search %}{{ item.status | title }} · {% endif %}{{ item.status_changed_at | age -}}
          </span>
        </span>
        <span class="row">
          <span class="single-line">{{ item.preview or "Attachment" }}</span>
          {% if item.agent_read_sequence < item.last_sequence %}<span class="unread" role="img" aria-label="Unread"></span>{% endif %}
        </span>
        <span class="row muted">
          <span class="single-line">{{ staff_name(item) }} · {{ "with " ~ item.assignee.name if item.assignee else "unassigned" }}</span>
          {% if item.rating %}{{ stars(item.rating) }}{% endif %}
        </span>
      </a>
    </li>
    {% else %}
    <li class="empty">
      {% if filters.search %}
      <h2>No match</h2>
      <p class="muted">Check the spelling, or try fewer words.</p>
      {% else %}
      <h2>Nothing {{ filters.status }}</h2>
      <p class="muted">Conversations appear here by themselves.</p>
      {% endif %}
    </li>
    {% endfor %}
    {% if threads | length == MAX_THREAD_COUNT %}
    <li class="empty muted">These are the first {{ MAX_THREAD_COUNT }}. Search to find another.</li>
    {% endif %}
  </ul>
</div>
