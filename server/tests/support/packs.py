"""Small built packs in the format of `npm run content:build`, and readers for published ones."""

import hashlib
import io
import json
import zipfile

import miniaudio
import numpy as np

from eulenpfad.database import db
from eulenpfad.publishing.archives import read_uploaded_archive
from eulenpfad.services.publications import publish_pack
from tests.support.factories import TOPIC_ID
from tests.support.users import read_body

FREE_PACK_ID = "mathematics-2-free"
FULL_PACK_ID = "mathematics-2-full"
FREE_TOPIC_ID = TOPIC_ID
FULL_TOPIC_ID = "mathematics-2-geld"
FULL_TOPIC_PROMPT = "zwei Euro"
TONE_FILE = "0123456789abcdef.mp3"
TONE_DATA = b"tone data"


def get_audio_file(text):
    return f"{hashlib.sha256(text.encode()).hexdigest()[:16]}.mp3"


def build_pack_files(tier="free", prompt="drei", **document_overrides):
    """Return file contents by path. `prompt` belongs to the free topic, which also has a tone."""
    prompts = {FREE_TOPIC_ID: prompt}
    if tier == "full":
        prompts[FULL_TOPIC_ID] = FULL_TOPIC_PROMPT
    tiers = {FREE_TOPIC_ID: "free", FULL_TOPIC_ID: "full"}
    document = {
        "formatVersion": 1,
        "id": f"mathematics-2-{tier}",
        "subject": "mathematics",
        "grade": 2,
        "tier": tier,
        "topics": [{"id": topic_id, "tier": tiers[topic_id]} for topic_id in prompts],
        "exercises": [
            {"topicId": topic_id, "prompt": text, "audioFile": get_audio_file(text)}
            for topic_id, text in prompts.items()
        ],
        "pictures": {f"{tiers[topic_id]}-picture": "<svg/>" for topic_id in prompts},
    }
    manifest = {
        "speech": {
            get_audio_file(text): [{"language": "de", "text": text}] for text in prompts.values()
        },
        "topics": {
            topic_id: {
                "audioFiles": [get_audio_file(text)],
                "pictureIds": [f"{tiers[topic_id]}-picture"],
            }
            for topic_id, text in prompts.items()
        },
    }
    manifest["topics"][FREE_TOPIC_ID]["audioFiles"].append(TONE_FILE)
    return {
        "pack.json": json.dumps(document | document_overrides).encode(),
        "manifest.json": json.dumps(manifest).encode(),
        f"audio/{TONE_FILE}": TONE_DATA,
    }


def write_files(directory, files):
    for name, data in files.items():
        (directory / name).parent.mkdir(parents=True, exist_ok=True)
        (directory / name).write_bytes(data)
    return directory


def zip_files(files, compression=zipfile.ZIP_DEFLATED):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", compression) as archive:
        for name, data in files.items():
            archive.writestr(name, data)
    return buffer.getvalue()


def unzip_response(response):
    assert response.status_code == 200, response.text
    with zipfile.ZipFile(io.BytesIO(response.content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def publish_source(app, source, **options):
    with app.app_context():
        pack_version = publish_pack(source, **options)
        db.session.commit()
        return pack_version


def publish_files(app, files, **options):
    return publish_source(app, read_uploaded_archive(io.BytesIO(zip_files(files))), **options)


def post_upload(client, data, token):
    headers = {"Authorization": f"Bearer {token}"}
    return client.post("/packs", files={"file": ("pack.zip", data)}, headers=headers)


def list_packs(client):
    return read_body(client.get("/packs"))["packs"]


class DecodedClip:
    """An MP3 file decoded by a library that is independent of the encoder. Full scale is 1."""

    def __init__(self, data):
        sound = miniaudio.mp3_read_f32(data)
        self.samples = np.array(sound.samples)
        self.sample_rate = sound.sample_rate
        self.seconds = sound.duration
        self.rms = np.sqrt(np.mean(self.samples**2))
        self.peak = np.abs(self.samples).max()
