const STEP_COUNT = 10;

async function getCenter(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses `locator` and moves horizontally by `distance`, without releasing. */
export async function startSwipe(page, locator, distance) {
  const { x, y } = await getCenter(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: STEP_COUNT });
}

export async function swipeElement(page, locator, distance) {
  await startSwipe(page, locator, distance);
  await page.mouse.up();
}

/** Presses a drag handle and moves vertically by `distance`, without releasing. */
export async function startDrag(page, handle, distance) {
  const { x, y } = await getCenter(handle);
  await page.mouse.down();
  // A lifted row is translucent.
  await page.waitForFunction(
    (element) => {
      for (let node = element.parentElement; node; node = node.parentElement) {
        if (Number(node.style.opacity || 1) < 1) return true;
      }
      return false;
    },
    await handle.elementHandle(),
  );
  for (let step = 1; step <= STEP_COUNT * 2; step += 1) {
    await page.mouse.move(x, y + (distance * step) / (STEP_COUNT * 2));
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

export async function dragElement(page, handle, distance) {
  await startDrag(page, handle, distance);
  await page.mouse.up();
}

export function longPressElement(locator) {
  return locator.click({ delay: 700 });
}

/** Runs `openDialog`, and answers the file dialog that it opens with `file`. */
export async function uploadFile(page, openDialog, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await openDialog();
  await (await fileChooser).setFiles(file);
}
