{% extends "console/base.html" %}
{% from "console/_macros.html" import csrf_field, logo %}

{% block body %}
<a class="skip-link button" href="#main">Skip to content</a>
<header class="top-bar">
  <a class="brand" href="{{ url_for('console.inbox.show_inbox') }}">{{ logo(36) }} Awning support</a>
  <nav aria-label="Console">
    <a href="{{ url_for('console.inbox.show_inbox') }}">Inbox</a>
    <a href="{{ url_for('console.saved_replies.edit_saved_replies') }}">Saved replies</a>
  </nav>
  <form method="post" action="{{ url_for('console.sessions.sign_out') }}">
    {{ csrf_field() }}
    <button class="secondary">Sign out {{ current_user.name }}</button>
  </form>
</header>
{% block content %}{% endblock %}
{% endblock %}
