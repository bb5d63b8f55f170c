/** Drags the row at `fromIndex` onto the row at `toIndex`, by the handles that have `testId`. */
export async function dragRow(page, testId, fromIndex, toIndex) {
  const handles = page.getByTestId(testId);
  await handles.nth(fromIndex).hover();
  const target = await handles.nth(toIndex).boundingBox();
  await page.mouse.down();
  // A Pressable reports a press after 50 ms, and the drag starts then.
  await page.waitForTimeout(300);
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 2,
    {steps: 30},
  );
  await page.waitForTimeout(300);
  await page.mouse.up();
}
