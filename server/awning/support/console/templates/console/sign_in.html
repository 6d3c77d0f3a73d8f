{% extends "console/base.html" %}
{% from "console/_macros.html" import csrf_field, labelled_field, logo %}

{% block title %}Sign in{% endblock %}

{% block body %}
<main class="hero">
  <form class="card stack" method="post" action="{{ url_for('console.sessions.sign_in') }}">
    {{ logo(56) }}
    <div>
      <h1>Awning support</h1>
      <p class="muted">Sign in to answer shopkeepers.</p>
    </div>
    {% if error %}<p class="banner" role="alert">{{ error }}</p>{% endif %}
    {{ csrf_field() }}
    {{ labelled_field(form.email, autocomplete="username", autofocus=not form.email.data) }}
    {{ labelled_field(form.password, autocomplete="current-password", autofocus=form.email.data != "") }}
    <button>Sign in</button>
  </form>
</main>
{% endblock %}
