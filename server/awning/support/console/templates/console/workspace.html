{% extends "console/signed_in.html" %}

{% block scripts %}
<script type="module" src="{{ url_for('console.static', filename='inbox.js') }}"></script>
{% endblock %}

{% block content %}
<p id="connection-error" class="banner" role="alert" hidden>Can't reach the server. Trying again.</p>
<div class="workspace">
  <section id="inbox" class="inbox" aria-label="Inbox"
    data-updates-url="{{ url_for('console.inbox.show_thread_list', selected_id=selected_id | default(none), **filters) }}">
    <form role="search" action="{{ url_for('console.inbox.show_inbox') }}">
      <input id="search" type="search" name="search" value="{{ filters.search or '' }}" maxlength="200"
        aria-label="Search" aria-keyshortcuts="/" placeholder="Search names and messages">
    </form>
    {% include "console/_thread_list.html" %}
  </section>
  {% block main %}{% endblock %}
</div>
{% endblock %}
