from uuid import uuid4

PDF = b"%PDF-1.7\n%%EOF\n"


def build_unique_pdf():
    return PDF + uuid4().bytes


async def upload_file(client, parent_path, content=PDF, file_name="flyer.pdf", **fields):
    files = {"file": (file_name, content, "application/pdf")}
    return await client.post(f"{parent_path}/attachments", files=files, data=fields)


async def create_attachment_path(client, parent_path):
    attachment = (await upload_file(client, parent_path)).raise_for_status().json()
    return f"{parent_path}/attachments/{attachment['id']}"


def list_stored_names(settings):
    return [path.name for path in settings.upload_directory.glob("*")]
