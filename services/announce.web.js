const KEEP_MS = 3000;

// A new node each time, so that the same words twice are read twice. The region is in public/index.html.
export function announce(message) {
  const line = document.createElement("p");
  line.textContent = message;
  document.getElementById("announcer").append(line);
  setTimeout(() => line.remove(), KEEP_MS);
}
