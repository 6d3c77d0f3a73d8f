{% include "console/_thread_header.html" %}
{% include "console/_timeline.html" %}
{% include "console/_context.html" %}
