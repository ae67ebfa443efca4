// Runs in gjs. Reads one JSON command per line of stdin and writes one JSON reply per line of stdout, in order.
/* eslint-disable import/no-unresolved -- gjs provides these modules. */
import 'cairo'
import Gio from 'gi://Gio'
import GLib from 'gi://GLib'
import Gtk from 'gi://Gtk?version=3.0'
import WebKit from 'gi://WebKit2?version=4.1'
import System from 'system'

const [storeDirectory, proxyUrl] = System.programArgs

Gio._promisify(Gio.DataInputStream.prototype, 'read_line_async', 'read_line_finish_utf8')
Gio._promisify(WebKit.UserContentFilterStore.prototype, 'save')
Gio._promisify(WebKit.WebView.prototype, 'call_async_javascript_function')
Gio._promisify(WebKit.WebView.prototype, 'get_snapshot')

Gtk.init(null)
const filterStore = WebKit.UserContentFilterStore.new(storeDirectory)
const webContext = WebKit.WebContext.new_ephemeral()
webContext
  .get_website_data_manager()
  .set_network_proxy_settings(WebKit.NetworkProxyMode.CUSTOM, WebKit.NetworkProxySettings.new(proxyUrl, null))

const ruleLists = []
const views = []

function createUserScript({ source, world, matches = null, allFrames = true }) {
  const frames = allFrames ? WebKit.UserContentInjectedFrames.ALL_FRAMES : WebKit.UserContentInjectedFrames.TOP_FRAME
  const time = WebKit.UserScriptInjectionTime.START
  return world
    ? WebKit.UserScript.new_for_world(source, frames, time, world, matches, null)
    : WebKit.UserScript.new(source, frames, time, matches, null)
}

const commands = {
  async compileRuleList({ json }) {
    const bytes = new GLib.Bytes(new TextEncoder().encode(json))
    return ruleLists.push(await filterStore.save(`list${ruleLists.length}`, bytes, null)) - 1
  },

  openPage({ width = 1024, height = 768, colorScheme = 'light', userScripts = [], ruleListId }) {
    Gtk.Settings.get_default().gtk_application_prefer_dark_theme = colorScheme === 'dark'
    const contentManager = new WebKit.UserContentManager()
    for (const userScript of userScripts) contentManager.add_script(createUserScript(userScript))
    if (ruleListId !== undefined) contentManager.add_filter(ruleLists[ruleListId])
    const view = new WebKit.WebView({ web_context: webContext, user_content_manager: contentManager })
    view.get_settings().hardware_acceleration_policy = WebKit.HardwareAccelerationPolicy.NEVER
    new Gtk.Window({ child: view, decorated: false, default_width: width, default_height: height }).show_all()
    return views.push(view) - 1
  },

  loadUrl({ pageId, url }) {
    const view = views[pageId]
    let handlerIds = []
    return new Promise((resolve, reject) => {
      let loadError = null
      handlerIds = [
        view.connect('load-failed', (_view, _event, _url, error) => {
          loadError = new Error(`${url}: ${error.message}`)
          // Suppresses the error page.
          return true
        }),
        view.connect('load-changed', (_view, event) => {
          if (event !== WebKit.LoadEvent.FINISHED) return
          if (loadError) reject(loadError)
          else resolve()
        }),
        view.connect('web-process-terminated', () => reject(new Error(`${url}: the web process terminated`))),
      ]
      view.load_uri(url)
    }).finally(() => handlerIds.forEach(handlerId => view.disconnect(handlerId)))
  },

  async evaluate({ pageId, expression, world = null }) {
    const body = `return JSON.stringify({ value: await (${expression}\n) })`
    const result = await views[pageId].call_async_javascript_function(body, -1, null, world, null, null)
    return JSON.parse(result.to_string()).value
  },

  async saveScreenshot({ pageId, filePath }) {
    const surface = await views[pageId].get_snapshot(WebKit.SnapshotRegion.VISIBLE, WebKit.SnapshotOptions.NONE, null)
    surface.writeToPNG(filePath)
  },

  closePage({ pageId }) {
    views[pageId].get_toplevel().destroy()
    views[pageId] = null
  },
}

async function serveCommands() {
  const input = new Gio.DataInputStream({ base_stream: new Gio.UnixInputStream({ fd: 0 }), buffer_size: 1 << 20 })
  for (;;) {
    const [line] = await input.read_line_async(GLib.PRIORITY_DEFAULT, null)
    if (line === null) return
    const { name, parameters } = JSON.parse(line)
    try {
      print(JSON.stringify({ value: await commands[name](parameters) }))
    } catch (error) {
      print(JSON.stringify({ error: error.message }))
    }
  }
}

await serveCommands()
