{% extends "layout.html" %}
{% block title %}{{ text.title }}{% endblock %}
{% block content %}
<p>{{ text.page_prompt }}</p>
{{ render_button(app_link, text.button) }}
<p style="color:#596273;font-size:14px">{{ text.page_hint }}</p>
<a href="{{ website_url }}" style="color:#1A57D6;font-size:14px;font-weight:700">{{ text.website }}</a>
{% endblock %}
