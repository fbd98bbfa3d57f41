/**
 * Loads the code that the screens loaded later have in common. `scripts/build-web.js` leaves only
 * its address in the page, and the development server has no such file.
 */
export async function loadSharedCode() {
  const src = document.querySelector('meta[name="shared-code"]')?.content;
  if (!src) return;
  await new Promise((onload, reject) => {
    const onerror = () => reject(new Error(`Loading ${src} failed.`));
    document.head.append(Object.assign(document.createElement("script"), { src, onload, onerror }));
  });
}
