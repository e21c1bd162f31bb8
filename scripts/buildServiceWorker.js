import { generateSW } from "workbox-build";

// Lets the web app open with no connection. Pages come from the server whenever it answers, so an upgrade shows at once.
await generateSW({
  globDirectory: "dist",
  globPatterns: ["index.html", "favicon.ico", "_expo/**/*.{js,css}"],
  maximumFileSizeToCacheInBytes: 8_000_000,
  swDest: "dist/sw.js",
  directoryIndex: null,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  runtimeCaching: [
    {
      urlPattern: ({ request }) => request.mode === "navigate",
      handler: "NetworkOnly",
      options: {
        precacheFallback: { fallbackURL: "/index.html" },
        plugins: [
          {
            // A proxy's error page means that the server is away.
            fetchDidSucceed: async ({ response }) => {
              if (response.status >= 500) throw new Error(response.statusText);
              return response;
            },
          },
        ],
      },
    },
  ],
});
