from sambung.scheduling import Job

BILLING_JOBS: list[Job] = []
