// Run by gjs: a WebKitGTK view that serves a folder at capacitor://localhost, as Capacitor does on iOS.
// It takes one JSON command a line on standard input, and answers in the same way on standard output.
/* global ARGV, print */
import Gio from 'gi://Gio';
import GLib from 'gi://GLib';
import Gtk from 'gi://Gtk?version=3.0';
import WebKit from 'gi://WebKit2?version=4.1';

const TYPES = { html: 'text/html', js: 'text/javascript', css: 'text/css', svg: 'image/svg+xml' };
const [folder] = ARGV;

Gtk.init(null);
const context = WebKit.WebContext.new_ephemeral();
context.get_security_manager().register_uri_scheme_as_cors_enabled('capacitor');
context.register_uri_scheme('capacitor', (request) => {
  const path = /\.[^/]*$/.test(request.get_path()) ? request.get_path() : '/index.html';
  try {
    request.finish(Gio.File.new_for_path(folder + path).read(null), -1, TYPES[path.split('.').pop()] ?? null);
  } catch (error) {
    request.finish_error(error);
  }
});

const scripts = new WebKit.UserContentManager();
scripts.register_script_message_handler('test');
scripts.connect('script-message-received::test', (_, result) => print(result.get_js_value().to_string()));

const view = new WebKit.WebView({ web_context: context, user_content_manager: scripts });
const window = new Gtk.Window({ default_width: 390, default_height: 844, child: view });
window.show_all();

const COMMANDS = {
  beforeEachPage: (source) =>
    scripts.add_script(
      new WebKit.UserScript(
        source,
        WebKit.UserContentInjectedFrames.TOP_FRAME,
        WebKit.UserScriptInjectionTime.START,
        null,
        null,
      ),
    ),
  open: (url) => view.load_uri(url),
  run: (source) => view.evaluate_javascript(source, -1, null, null, null, null),
};

const input = new Gio.DataInputStream({ base_stream: new Gio.UnixInputStream({ fd: 0 }) });
function readCommand() {
  input.read_line_async(GLib.PRIORITY_DEFAULT, null, (_, result) => {
    const [line] = input.read_line_finish_utf8(result);
    if (line === null) return Gtk.main_quit();
    const [name, argument] = JSON.parse(line);
    COMMANDS[name](argument);
    readCommand();
  });
}
readCommand();
Gtk.main();
