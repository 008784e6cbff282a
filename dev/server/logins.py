import json
from pathlib import Path

LOGINS: dict[str, str] = json.loads((Path(__file__).parents[1] / "logins.json").read_text())
