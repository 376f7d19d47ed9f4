<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Readdress</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./browser/app.css" />
  </head>
  <body>
    <div id="root"></div>
    <svg class="system-bars" aria-hidden="true">
      <text x="32" y="33">9:41</text>
      <svg x="100%" overflow="visible">
        <path d="M-92 33v-4h3v4zm5 0v-6h3v6zm5 0v-9h3v9zm5 0v-11h3v11z" />
        <rect x="-62" y="22" width="25" height="11" rx="3.5" />
        <rect x="-36" y="25.5" width="1.5" height="4" rx="0.75" />
      </svg>
      <svg x="50%" y="100%" overflow="visible">
        <rect x="-67" y="-13" width="134" height="5" rx="2.5" />
      </svg>
    </svg>
    <script type="module" src="./browser/main.tsx"></script>
  </body>
</html>
