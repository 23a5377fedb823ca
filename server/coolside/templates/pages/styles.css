:root {
  color-scheme: light dark;
  --header: #0b3b57;
  --primary: #0a6ebd;
  --background: #f4f7fa;
  --surface: #ffffff;
  --border: #e0e7ee;
  --text: #10202e;
  --secondary-text: #53667a;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --header: #0e2c40;
    --primary: #62b6f7;
    --background: #0b141c;
    --surface: #15222e;
    --border: #263747;
    --text: #eaf1f7;
    --secondary-text: #9db0c2;
  }
}

body {
  margin: 0;
  font: 15px/21px Inter, system-ui, sans-serif;
  color: var(--text);
  background: var(--background);
  overflow-wrap: anywhere;
}

header { padding: 8px 0; color: #ffffff; background: var(--header); }
header p { font-size: 13px; opacity: 0.85; }
h1 { margin: 0; font-size: 26px; line-height: 32px; }
h2 { margin: 20px 0 12px; font-size: 16px; line-height: 22px; }
p { margin: 0; }
a { font-weight: 600; color: var(--primary); text-decoration: none; }
address { display: grid; font-style: normal; }
address a { padding-top: 12px; min-height: 32px; }

.column { max-width: 640px; margin: 0 auto; padding: 16px; }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 14px; background: var(--surface); }
.secondary { color: var(--secondary-text); }
