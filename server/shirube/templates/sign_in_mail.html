{% extends "layout.html" %}
{% block title %}{{ text.title }}{% endblock %}
{% block content %}
<p>{{ text.link_prompt }}</p>
{{ render_button(link, text.button) }}
<p>{{ text.code_prompt }}</p>
<p style="padding:12px;border-radius:14px;background:#EEF0F4;font:700 28px monospace;letter-spacing:4px;text-align:center">{{ code }}</p>
<p style="color:#596273;font-size:13px">{{ text.expiry }}</p>
{% endblock %}
