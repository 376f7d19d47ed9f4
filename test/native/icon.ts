/** Replaces every lucide icon. No test reads an icon, and its SVG tree is about a third of a screen's components. */
export default function Icon() {
  return null;
}
