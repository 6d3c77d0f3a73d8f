{% extends "console/workspace.html" %}
{% from "console/_macros.html" import csrf_field %}

{% block title %}{{ thread.store.name }}{% endblock %}

{% block scripts %}
{{ super() }}
<script type="module" src="{{ url_for('console.static', filename='thread.js') }}"></script>
{% endblock %}

{% block main %}
<main id="main" class="conversation" data-read-url="{{ url_for('.mark_read') }}"
  data-updates-url="{{ url_for('.show_updates', before=request.args.get('before'), **filters) }}">
  <form method="post">
    {{ csrf_field() }}
    {% include "console/_thread_header.html" %}
  </form>
  {% include "console/_timeline.html" %}
  <form id="composer" class="composer stack" data-typing-url="{{ url_for('.announce_typing') }}">
    <div class="chips" role="radiogroup" aria-label="Message type">
      <label class="chip">
        <input id="reply-mode" type="radio" name="url" value="{{ url_for('.send_reply') }}" checked> Reply
      </label>
      <label class="chip">
        <input id="note-mode" type="radio" name="url" value="{{ url_for('.add_note') }}"> Internal note
      </label>
    </div>
    <textarea name="text" rows="3" aria-label="Message" aria-describedby="composer-error" placeholder="Write a message"></textarea>
    <p id="composer-error" class="error" role="alert"></p>
    <div class="composer-actions">
      <select id="saved-reply" class="reply-only" aria-label="Saved reply">
        <option value="">Saved reply</option>
        {% for reply in saved_replies %}<option value="{{ reply.text }}">{{ reply.title }}</option>{% endfor %}
      </select>
      {{ form.guide_id(class="reply-only", aria_label=form.guide_id.label.text) }}
      {{ form.screen_id(class="reply-only", aria_label=form.screen_id.label.text) }}
      <p class="note-only muted">Only agents see notes.</p>
      <button id="send"><span class="reply-only">Send</span><span class="note-only">Add note</span></button>
    </div>
  </form>
</main>
{% include "console/_context.html" %}
{% endblock %}
