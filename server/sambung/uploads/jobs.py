from sambung.scheduling import Job

UPLOAD_JOBS: list[Job] = []
