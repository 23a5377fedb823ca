<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ title }}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#f4f7fa;font-family:Inter,Helvetica,Arial,sans-serif">
  <div style="max-width:520px;margin:0 auto;overflow:hidden;border:1px solid #e0e7ee;border-radius:14px;background:#ffffff">
    <div style="padding:20px 24px;background:#0b3b57;color:#ffffff;font-size:18px;font-weight:700">{{ settings.firm_name }}</div>
    <div style="padding:24px;color:#10202e;font-size:15px;line-height:21px">
      <h1 style="margin:0 0 16px;font-size:20px;line-height:26px">{{ title }}</h1>
      {% if greeting %}
      <p style="margin:0 0 8px">{{ greeting }}</p>
      {% endif %}
      <p style="margin:0">{{ body }}</p>
    </div>
    <div style="padding:16px 24px;border-top:1px solid #e0e7ee;color:#53667a;font-size:13px;line-height:18px">
      <p style="margin:0 0 8px">{{ help }}</p>
      <a href="tel:{{ settings.firm_phone }}" style="color:#0a6ebd">{{ settings.firm_phone }}</a> ·
      <a href="mailto:{{ settings.firm_email }}" style="color:#0a6ebd">{{ settings.firm_email }}</a><br>
      {{ settings.firm_address }}
    </div>
  </div>
</body>
</html>
