export const AD_PAGE_STYLE = `
:root {
  color-scheme: light dark;
  --page: #fff; --card: #f6f8fb; --line: #dfe5ee; --text: #0f172a; --muted: #526077; --brand: #1549C9;
  --below: #0b6b35; --below-tint: #dcf5e5; --near: #3f4b5f; --near-tint: #e6ebf2;
  --above: #9a3c06; --above-tint: #ffe9d6;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1220; --card: #151e30; --line: #28344b; --text: #f1f5f9; --muted: #a5b1c5; --brand: #93b4ff;
    --below: #7fe0a6; --below-tint: #10351f; --near: #cbd5e1; --near-tint: #28344b;
    --above: #ffbd87; --above-tint: #43230b;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 40rem; margin: auto; background: var(--page); color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere;
}
header { padding: 12px 16px; color: var(--brand); font-size: 1.375rem; font-weight: 800; }
img { display: block; width: 100%; height: auto; aspect-ratio: 4 / 3; object-fit: cover; background: var(--card); }
article { display: grid; gap: 16px; padding: 16px; }
h1 { font-size: 1.5rem; line-height: 1.25; }
dt, .muted { color: var(--muted); font-size: 0.875rem; }
dd { font-weight: 600; }
dl {
  display: grid; grid-template-columns: 1fr 1fr; gap: 12px 16px; padding: 16px;
  border: 1px solid var(--line); border-radius: 16px; background: var(--card);
}
.price { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 12px; }
.price strong { font-size: 1.875rem; }
.badge { padding: 4px 12px; border-radius: 999px; font-size: 0.875rem; font-weight: 700; }
.warning { padding: 12px 16px; border-radius: 16px; }
.below { color: var(--below); background: var(--below-tint); }
.near { color: var(--near); background: var(--near-tint); }
.above { color: var(--above); background: var(--above-tint); }
.description { white-space: pre-line; }
footer { position: sticky; bottom: 0; padding: 12px 16px; background: var(--page); }
footer a {
  display: block; padding: 14px; border-radius: 16px; background: #1549C9; color: #fff;
  font-weight: 700; text-align: center; text-decoration: none;
}
footer a:active { opacity: 0.8; }
`;
