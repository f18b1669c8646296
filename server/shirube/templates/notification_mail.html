{% extends "layout.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
<p>{% for line in body.splitlines() %}{{ line }}<br>{% endfor %}</p>
<p style="color:#596273;font-size:13px">{{ footer }}</p>
{% endblock %}
