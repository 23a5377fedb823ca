export {openAccountStorage, type AccountStorage} from './accountStorage';
export {loadDraftStore, type DraftStore} from './draftStore';
export {createPersistOptions, QUERY_CACHE_KEY} from './queryPersistence';
export {readJson} from './readJson';
