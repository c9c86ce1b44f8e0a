declare module 'convert-layout/ru.js' {
  const layout: { toEn(text: string): string; fromEn(text: string): string };
  export default layout;
}
