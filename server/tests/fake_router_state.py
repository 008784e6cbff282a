"""The menus of the fake router: secrets, sessions and profiles, and the commands on them."""

from itertools import count

WRITE_ACTIONS = ("add", "set", "remove")
BOOLEAN_VALUES = {"yes": "true", "true": "true", "no": "false", "false": "false"}
DEFAULT_PROFILES = ("default", "10M", "20M", "50M", "isolir")


class TrapError(Exception):
    """Becomes a `!trap` reply."""


class Menu:
    """Rows of strings, indexed by `.id` and by `name`."""

    def __init__(self):
        self._ids = count(1)
        self._rows_by_id = {}
        self._rows_by_name = {}

    def add_row(self, properties):
        row = {".id": f"*{next(self._ids):X}", **properties}
        self._rows_by_id[row[".id"]] = row
        self._rows_by_name.setdefault(row.get("name"), []).append(row)
        return row

    def get_row(self, row_id):
        if row_id not in self._rows_by_id:
            raise TrapError("no such item")
        return self._rows_by_id[row_id]

    def remove_row(self, row_id):
        row = self.get_row(row_id)
        del self._rows_by_id[row_id]
        self._rows_by_name[row["name"]].remove(row)

    def find_rows(self, **query):
        if "name" in query:
            rows = self._rows_by_name.get(query["name"], [])
        else:
            rows = self._rows_by_id.values()
        return [row for row in rows if query.items() <= row.items()]


class FakeRouterState:
    def __init__(self, *, version="7.18", board_name="RB4011iGS+", profiles=DEFAULT_PROFILES):
        self.version = version
        self.board_name = board_name
        self.cpu_load = 23
        self.uptime = "2w3d4h5m6s" if version.startswith("7") else "2w3d04:05:06"
        self.secrets = Menu()
        self.sessions = Menu()
        self.profiles = Menu()
        for profile in profiles:
            self.profiles.add_row({"name": profile})

    def add_secret(self, name, *, profile="20M", disabled=False, **properties):
        """`properties` are RouterOS properties with underscores, such as `remote_address`."""
        row = {"name": name, "profile": profile, "disabled": str(disabled).lower()}
        return self.secrets.add_row(
            row | {key.replace("_", "-"): value for key, value in properties.items()}
        )

    def add_session(self, name, *, address="10.10.0.2", uptime="3h2m1s"):
        return self.sessions.add_row(
            {"name": name, "address": address, "uptime": uptime, "caller-id": "02:00:00:00:00:01"}
        )

    def get_secret(self, name):
        """Return the mutable row, or None."""
        return next(iter(self.secrets.find_rows(name=name)), None)

    def is_disabled(self, name):
        return self.get_secret(name)["disabled"] == "true"

    def list_sessions(self, name):
        return self.sessions.find_rows(name=name)

    def get_resource(self):
        return {
            "uptime": self.uptime,
            "version": f"{self.version} (stable)",
            "cpu-load": str(self.cpu_load),
            "board-name": self.board_name,
        }

    def execute(self, command):
        """Return the replies as (type, attributes), or raise `TrapError`."""
        menu_path, _, action = command.path.rpartition("/")
        if action == "print":
            return self._print_rows(self._find_rows(menu_path, command.query), command.attributes)
        if command.path == "/ppp/secret/add":
            return [("!done", {"ret": self._add_secret(command.attributes)})]
        if command.path == "/ppp/secret/set":
            self.secrets.get_row(command.attributes[".id"]).update(
                self._validate_secret(command.attributes)
            )
        elif command.path == "/ppp/active/remove":
            self.sessions.remove_row(command.attributes[".id"])
        else:
            raise TrapError("no such command")
        return [("!done", {})]

    def _find_rows(self, menu_path, query):
        if menu_path == "/system/resource":
            return [self.get_resource()]
        if menu_path == "/system/identity":
            return [{"name": "MikroTik"}]
        menus = {
            "/ppp/secret": self.secrets,
            "/ppp/active": self.sessions,
            "/ppp/profile": self.profiles,
        }
        if menu_path not in menus:
            raise TrapError("no such command prefix")
        return menus[menu_path].find_rows(**query)

    def _print_rows(self, rows, attributes):
        if "count-only" in attributes:
            return [("!done", {"ret": str(len(rows))})]
        if ".proplist" in attributes:
            keys = attributes[".proplist"].split(",")
            rows = [{key: row[key] for key in keys if key in row} for row in rows]
        replies = [("!re", row) for row in rows]
        if not rows and tuple(map(int, self.version.split(".")[:2])) >= (7, 18):
            replies.append(("!empty", {}))
        return [*replies, ("!done", {})]

    def _validate_secret(self, attributes):
        if "profile" in attributes and not self.profiles.find_rows(name=attributes["profile"]):
            raise TrapError("input does not match any value of profile")
        if "disabled" in attributes:
            return attributes | {"disabled": BOOLEAN_VALUES[attributes["disabled"]]}
        return attributes

    def _add_secret(self, attributes):
        if self.get_secret(attributes["name"]):
            raise TrapError("failure: secret with the same name already exists")
        defaults = {"profile": "default", "disabled": "false"}
        return self.secrets.add_row(defaults | self._validate_secret(attributes))[".id"]
