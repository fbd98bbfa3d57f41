import { spawn } from "node:child_process";
import { once } from "node:events";
import puppeteer from "puppeteer-core";
import { Builder } from "selenium-webdriver";
import { DriverService } from "selenium-webdriver/remote/index.js";
import { findProgram } from "../../scripts/lib/programs.js";

// Playwright drives only its own builds of Firefox and WebKit, so the system's are driven by their
// own protocols. Each `open(program, scope)` gives `{ goto, run, click, type, back, reload }`, where
// `run` calls a function in the page, and `click` takes a point.

const SIZE = { width: 500, height: 900 };

async function openFirefox(executablePath, scope) {
  const browser = await puppeteer.launch({ browser: "firefox", executablePath });
  scope.defer(() => browser.close());
  const page = await browser.newPage();
  await page.setViewport(SIZE);
  return {
    goto: (url) => page.goto(url),
    run: (script, ...values) => page.evaluate(script, ...values),
    click: ({ x, y }) => page.mouse.click(x, y),
    type: (text) => page.keyboard.type(text),
    back: () => page.evaluate(() => history.back()),
    reload: () => page.reload(),
  };
}

/** WebKitGTK has no headless mode, so it gets a screen that is only in memory. */
async function openWebKit(driverPath, scope) {
  const screen = spawn("Xvfb", ["-displayfd", "1"], { stdio: ["ignore", "pipe", "ignore"] });
  scope.defer(() => screen.kill());
  const [display] = await once(screen.stdout, "data");
  const service = new DriverService.Builder(driverPath)
    .setLoopback(true)
    .setEnvironment({ ...process.env, DISPLAY: `:${Number(display)}` })
    .build();
  scope.defer(() => service.kill());
  const driver = await new Builder()
    .usingServer(await service.start())
    .withCapabilities({ browserName: "MiniBrowser" })
    .build();
  scope.defer(() => driver.quit());
  return {
    goto: (url) => driver.get(url),
    run: (script, ...values) => driver.executeScript(script, ...values),
    click: (point) => driver.actions().move(point).click().perform(),
    type: (text) => driver.actions().sendKeys(text).perform(),
    back: () => driver.navigate().back(),
    reload: () => driver.navigate().refresh(),
  };
}

export const OTHER_BROWSERS = [
  { name: "Firefox", program: findProgram("firefox-esr", "firefox"), open: openFirefox },
  { name: "WebKit", program: findProgram("WebKitWebDriver"), open: openWebKit },
];
